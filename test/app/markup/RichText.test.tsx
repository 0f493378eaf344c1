import { formatMention } from '@quadside/rules/mentions/format';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { RichText } from '../../../src/components/markup/RichText';
import { CollapsibleText } from '../../../src/components/posts/CollapsibleText';
import { lightPalette } from '../../../src/styles/palettes';
import { createFakeServices } from '../../fakes/fakeServices';
import { renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const ROUTE = 'POST /formulas/render';
const MENTION = formatMention({
  userId: '0b5c1f0e-7a39-4f0c-9d55-3f1f6b1c2a77',
  name: '*Mia* Roth',
});
const DRAWING = {
  bounds: { x: 0, y: -500, width: 500, height: 500 },
  shapes: [{ transform: 'matrix(1 0 0 -1 0 0)', pathIndex: 0 }],
};

/** The heading makes `text` go through the Markdown parser. */
async function renderMarkdown(text: string, drawings = []) {
  const services = createFakeServices();
  services.server.setResponse(ROUTE, { body: { paths: ['M0 0h500v500Z'], drawings } });
  await renderComponent(<RichText text={`# Notes\n${text}`} />, { services, user: STUDENT });
  await screen.findByRole('heading', { name: 'Notes' });
  return services;
}

test.each([
  'It costs $5 and $10',
  'first line\n    second line',
  '<b>bold</b> <script>alert(1)</script> &amp;',
  '2*3*4 in __init__ at \\\\server\\_share',
  '[run](javascript:alert(1)) [open](quadside://app/home)',
  'https://uni.example/_notes_/a*b*',
])('%j reads as typed beside markup', async (text) => {
  await renderMarkdown(text);
  expect(screen.getByText(text, { normalizer: (content) => content })).toBeOnTheScreen();
});

test.each([
  ['**Heap**sort', 'Heapsort'],
  ['*Quick*sort', 'Quicksort'],
  ['un**sort**ed', 'unsorted'],
])('%j has emphasis inside the word', async (text, expected) => {
  await renderMarkdown(text);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a picture becomes a link', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderMarkdown('![The graph](https://uni.example/graph.png)');

  fireEvent.press(screen.getByRole('link', { name: 'The graph' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://uni.example/graph.png');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('a keyword in a code block is highlighted', async () => {
  await renderMarkdown('```py\nreturn total\n```');
  expect(screen.getByText('return')).toHaveStyle({ color: lightPalette.error });
});

test('highlighting changes no character of the code', async () => {
  const code = `if (a < b && c > 'd') print("&amp;</span>");`;
  await renderMarkdown(`~~~js\n${code}\n~~~`);
  expect(screen.getByText(code)).toBeOnTheScreen();
});

test('dollar signs in code request no formula', async () => {
  const services = await renderMarkdown('`$a$`\n```\n$$b$$\n```');
  expect(services.server.getRequests(ROUTE)).toEqual([]);
});

test('the formulas of a text are drawn from one request', async () => {
  const services = await renderMarkdown('Let \\(a_1\\) be\n$$\nb\n- c\n$$', [DRAWING, DRAWING]);

  expect(await screen.findAllByRole('img')).toHaveLength(2);
  expect(services.server.getRequests(ROUTE).map(({ body }) => body.formulas)).toEqual([
    [
      { tex: 'a_1', display: false },
      { tex: 'b\n- c', display: true },
    ],
  ]);
});

test('a formula without a drawing shows its source', async () => {
  await renderMarkdown('$\\frac{1$ and $x$', [null, DRAWING]);

  await screen.findByRole('img', { name: 'x' });
  expect(screen.getByText('$\\frac{1$')).toBeOnTheScreen();
});

test('markup in a mentioned name stays text', async () => {
  await renderMarkdown(`Thanks ${MENTION}`);
  expect(screen.getByText('@*Mia* Roth')).toHaveStyle({ color: lightPalette.accent });
});

test('an excerpt that ends inside a mention shows no id', async () => {
  const text = `${'a'.repeat(275)} ${MENTION.replaceAll('*', '')}`;
  await renderComponent(<CollapsibleText text={text} onPress={jest.fn()} />);
  expect(screen.getByText(`${'a'.repeat(275)} @Mia…`)).toBeOnTheScreen();
});

test('a text nested too deeply is shown as typed', async () => {
  await renderMarkdown('Loads the renderer');
  const text = `${'> '.repeat(30)}deep`;
  await renderComponent(<RichText text={text} />);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
