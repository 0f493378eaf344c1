import { afterAll, expect, test } from 'vitest';
import { createTypesetter } from '../../../server/src/services/formulas/typesetter';
import { createLogger } from '../../../server/src/services/logger';
import { requireSuccess } from '../../support/apiClient';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const student = await createStudent(server);
const typesetter = createTypesetter(createLogger('silent'));
const { signal } = new AbortController();
afterAll(() => typesetter.stop());

function sendFormulas(...sources: string[]) {
  const formulas = sources.map((tex) => ({ tex, display: true }));
  return student.post('/formulas/render', { formulas });
}

function renderFormulas(...sources: string[]) {
  return requireSuccess(sendFormulas(...sources));
}

test.each([
  '\\frac{a}{b} \\le \\sqrt{x}',
  '\\mathbb{R} \\to \\mathcal{O}(\\boldsymbol{v})',
  '\\begin{pmatrix} 1 \\\\ 2 \\\\ 3 \\\\ 4 \\end{pmatrix}',
  '\\begin{align} a &= b \\\\ c &= d \\end{align}',
  'E = mc^2 \\tag{1}',
  '\\text{größe 速度}',
])('%s is drawn', async (tex) => {
  const { drawings } = await renderFormulas(tex);
  expect(drawings[0].shapes.length).toBeGreaterThan(1);
});

test('a glyph that several formulas use is sent once', async () => {
  expect((await renderFormulas('x', 'xx', 'x x x')).paths).toHaveLength(1);
});

test.each([
  '\\frac{1',
  '\\unknowncommand',
  '\\def\\a{\\a\\a}\\a',
  '\\require{html}',
  '\\href{javascript:alert(1)}{x}',
  '\\rule{9999em}{9999em}',
  'x'.repeat(1_500),
])('%# an invalid or oversized formula is null, and its neighbour is drawn', async (tex) => {
  expect((await renderFormulas(tex, 'y')).drawings).toEqual([null, expect.anything()]);
});

test('links and styles are left out of a drawing', async () => {
  const result = await renderFormulas('\\mmlToken{mi}[href="javascript:a",mathcolor="red"]{x}');
  expect(result.drawings[0]).not.toBeNull();
  expect(JSON.stringify(result)).not.toMatch(/javascript|red/);
});

test('an operator declared in one formula is unknown in the next', async () => {
  const { drawings } = await renderFormulas('\\DeclareMathOperator{\\foo}{foo}\\foo x', '\\foo y');
  expect(drawings).toEqual([expect.anything(), null]);
});

test('a formula that exhausts the worker is null, and the worker is replaced', async () => {
  const exhausted = await renderFormulas('\\begin{alignat}{999999999} a \\end{alignat}');
  expect(exhausted.drawings).toEqual([null]);
  expect((await renderFormulas('z^3')).drawings).toEqual([expect.anything()]);
});

test('concurrent requests for one formula typeset it once', async () => {
  const source = { tex: 'a + b', display: false };
  const [first, second] = await Promise.all([
    typesetter.typesetFormula(source, signal),
    typesetter.typesetFormula({ ...source }, signal),
  ]);
  expect(first).not.toBeNull();
  expect(second).toBe(first);
});

test('a formula skipped at the deadline of one request is typeset for the next', async () => {
  const source = { tex: 'c + d', display: false };
  expect(await typesetter.typesetFormula(source, AbortSignal.abort())).toBeNull();
  expect(await typesetter.typesetFormula(source, signal)).not.toBeNull();
});

test.each([
  ['formulas', Array(301).fill('x')],
  ['formulas[0].tex', ['x'.repeat(2_001)]],
])('%s over its limit is refused', async (field, sources) => {
  const response = await sendFormulas(...sources);
  expect(response.status).toBe(400);
  expect(Object.keys(response.body.error.fields)).toEqual([field]);
});
