import { formatMention } from '@quadside/rules/mentions/format';
import { randomUUID } from 'node:crypto';
import {
  applyTextEdit,
  findMentionQuery,
  insertMention,
} from '../../../src/components/mentions/mentionEditing';

const MIA = { userId: randomUUID(), name: 'Mia Roth' };
const MENTION = formatMention(MIA);

test.each([
  ['typing before it', '😀 Hi @Mia Roth!', `😀 Hi ${MENTION}!`],
  ['typing after it', 'Hi @Mia Roth, ok!', `Hi ${MENTION}, ok!`],
  ['typing @ directly before it', 'Hi @@Mia Roth!', `Hi @${MENTION}!`],
])('a mention survives %s', (_description, newText, expectedMarkup) => {
  expect(applyTextEdit(`Hi ${MENTION}!`, newText)).toBe(expectedMarkup);
});

test('an edited mention becomes plain text', () => {
  expect(applyTextEdit(`Hi ${MENTION}!`, 'Hi @Mia Rot!')).toBe('Hi @Mia Rot!');
});

test('deleting one of two equal mentions leaves one', () => {
  expect(applyTextEdit(`${MENTION} ${MENTION}`, '@Mia Roth')).toBe(MENTION);
});

test('two members with one name keep their own ids', () => {
  const namesake = formatMention({ ...MIA, userId: randomUUID() });
  expect(applyTextEdit(`${MENTION} ${namesake}`, '@Mia Roth or @Mia Roth')).toBe(
    `${MENTION} or ${namesake}`,
  );
});

test.each([
  ['@', ''],
  ['Ask @mia r', 'mia r'],
  ['请问@王', '王'],
  ['mia@uni', undefined],
  ['Meet @ 5', undefined],
])('the text %j searches for %j', (text, expectedSearchText) => {
  expect(findMentionQuery(text, text.length)?.searchText).toBe(expectedSearchText);
});

test('a finished mention starts no search', () => {
  expect(findMentionQuery(`${MENTION} `, '@Mia Roth '.length)).toBeNull();
});

test('a mention is inserted at the caret', () => {
  const markup = `Ask @m or ${MENTION}`;
  expect(insertMention(markup, findMentionQuery(markup, 'Ask @m'.length), MIA)).toEqual({
    markup: `Ask ${MENTION} or ${MENTION}`,
    caretIndex: 'Ask @Mia Roth '.length,
  });
});
