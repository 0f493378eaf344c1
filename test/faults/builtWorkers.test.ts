import { expect, test } from 'vitest';
import { createClass } from '../support/forums';
import { buildRosterCsv } from '../support/roster';
import { buildSheetForm, FIXTURE_PEOPLE } from '../support/sheets';
import { createLecturer, createStudent } from '../support/users';
import { startDeployment } from './support/deployment';

test('the built server starts its sheet worker', async () => {
  const lecturer = await createLecturer(await startDeployment());
  const forum = await createClass(lecturer);
  const form = buildSheetForm(buildRosterCsv(FIXTURE_PEOPLE));

  const { body } = await lecturer.post(`/forums/${forum.id}/roster/preview`, form);

  expect(body.rows).toEqual(FIXTURE_PEOPLE);
});

test('the built server starts its formula worker', async () => {
  const student = await createStudent(await startDeployment());
  const formulas = [{ tex: 'x^2', display: false }];

  const { body } = await student.post('/formulas/render', { formulas });

  expect(body.drawings[0].shapes).toHaveLength(2);
});
