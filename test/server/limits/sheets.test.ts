import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createClass } from '../../support/forums';
import { buildSheetForm } from '../../support/sheets';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({ limits: { sheetsByUser: 1 } });

test.each(['roster/preview', 'roster', 'gradebook/fill-in/preview', 'gradebook/fill-in'])(
  'a sheet past the limit is refused at %s',
  async (subpath) => {
    const lecturer = await createLecturer(server);
    const { id } = await createClass(lecturer);
    const form = buildSheetForm('Email\nmia@uni.example');
    await requireSuccess(lecturer.post(`/forums/${id}/roster/preview`, form));

    const { status, body } = await lecturer.post(`/forums/${id}/${subpath}`, form);

    expect([status, body.error?.code]).toEqual([429, 'tooManyRequests']);
  },
);
