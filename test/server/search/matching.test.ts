import { expect, test } from 'vitest';
import { createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { searchContent } from '../../support/search';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const student = await createStudent(server);
const post = await createPost(student, await createForum(student));

async function findExcerpt(body: string, query: string) {
  expect((await student.patch(`/posts/${post.id}`, { body })).status).toBe(200);
  return (await searchContent(student, query))[0]?.excerpt;
}

function getMarkedParts({ text, matches }) {
  return matches.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));
}

test.each([
  ['DIJKSTRA', 'Dijkstra’s algorithm', ['Dijkstra']],
  ['algo dijk', 'Dijkstra’s algorithm', ['Dijkstra', 'algorithm']],
  ['resume', '😀 Send your résumé', ['résumé']],
  ['café', 'At the cafe', ['cafe']],
  ['übung', 'U\u0308bung 3', ['Übung']],
  ['strasse lodz', 'Straße in Łódź', ['Straße', 'Łódź']],
  ['istanbul ISIK', 'İstanbul ışık', ['İstanbul', 'ışık']],
  ['final', 'The ﬁnal ＦＩＮＡＬ', ['ﬁnal', 'ＦＩＮＡＬ']],
  ['c++', 'Use C++ or C# in class', ['C++']],
  ['sort', 'See merge_sort.py', ['sort']],
  ['решен', 'РЕШЕНИЕ задачи', ['РЕШЕНИЕ']],
  ['обʼєкт', 'Новий об’єкт', ['об', 'єкт']],
  ['ΑΣ', 'Η άσκηση', ['άσκηση']],
  ['كتاب', 'هذا كِتَاب', ['كِتَاب']],
  ['שלום', 'שָׁלוֹם לכם', ['שָׁלוֹם'.normalize()]],
  ['परीक्षा', 'कल परीक्षा है', ['परीक्षा']],
  ['作业', '请在周五前提交作业答案。', ['作业']],
  ['提交作业', '请在周五前提交作业答案。', ['提交作业']],
  ['业', '请在周五前提交作业答案。', ['业']],
  ['python', '使用Python编程', ['Python']],
  ['レポート', '明日までにﾚﾎﾟｰﾄを出す', ['ﾚﾎﾟｰﾄ']],
  ['고사', '중간고사는 금요일', ['고사']],
  ['การบ้าน', 'ส่งการบ้านพรุ่งนี้', ['การบ้าน']],
  ["'exam' & !(room):* | \\", 'The exam room', ['exam', 'room']],
])('%s finds and marks its match in "%s"', async (query, body, expectedParts) => {
  expect(getMarkedParts(await findExcerpt(body, query))).toEqual(expectedParts);
});

test.each([
  ['gorithm', 'An algorithm'],
  ['exam friday', 'The exam is on Monday'],
  ['c++', 'Written in C for class'],
  ['作业', '工作和专业'],
  ['かき', 'かぎ'],
  ['काल', 'कल'],
  ['%', '100% of it'],
  ['', 'Anything'],
])('"%s" does not find "%s"', async (query, body) => {
  expect(await findExcerpt(body, query)).toBeUndefined();
});

test('the excerpt of a long post is the whole words around the match', async () => {
  const filler = 'lorem ipsum '.repeat(100);
  const excerpt = await findExcerpt(`${filler}heapsort ${filler}`, 'heap');
  expect(excerpt.text).toMatch(/^…((lorem|ipsum) ){1,10}heapsort( (lorem|ipsum)){1,30}…$/);
  expect(getMarkedParts(excerpt)).toEqual(['heapsort']);
});

test.each([395, 399, 400, 401])('an excerpt shows a match at offset %i', async (offset) => {
  const excerpt = await findExcerpt(`${'请'.repeat(offset)}作业${'请'.repeat(300)}`, '作业');
  expect(getMarkedParts(excerpt)).toEqual(['作业']);
});

test('an excerpt shows no markup', async () => {
  const excerpt = await findExcerpt(
    '**Heapsort**, in [the notes](https://uni.example)',
    'heapsort',
  );
  expect(excerpt.text).toBe('Heapsort, in the notes');
});

test('an excerpt never ends inside a surrogate pair', async () => {
  const excerpt = await findExcerpt(`heap ${'😀'.repeat(300)}`, 'heap');
  expect(excerpt.text).toMatch(/^heap 😀+…$/u);
});

test('a word of 5,000 letters is found by its beginning', async () => {
  expect(await findExcerpt('ж'.repeat(5_000), 'Ж'.repeat(200))).toBeDefined();
});

test('a post of 5,000 distinct Chinese characters is found by its last 200', async () => {
  const body = String.fromCodePoint(...Array.from({ length: 5_000 }, (_, index) => 0x4e00 + index));
  expect(await findExcerpt(body, body.slice(-200))).toBeDefined();
});
