import { readFile } from 'node:fs/promises';
import { isEmailAddress } from '@quadside/rules/accounts/schemas';
import type { Language } from '@quadside/rules/common/languages';
import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { countCharacters } from '@quadside/rules/common/text';
import type { ErrorDetail } from '@quadside/rules/errors/types';
import { MAX_STUDENT_ID_LENGTH } from '@quadside/rules/sheets/limits';
import type {
  RosterColumns,
  RosterPreview,
  RosterProblem,
  RosterProblemCode,
  RosterRow,
} from '@quadside/rules/sheets/types';
import { InvalidInputError } from '../errors';
import { translateError } from '../localization/translator';
import { formatDomains, hasAllowedDomain } from '../services/domainPatterns';
import { recognizeColumns } from './columns';
import {
  completeAddress,
  hasBareLogins,
  isBareLogin,
  listPeople,
  type SheetPerson,
} from './people';
import { readSheetFile, readSheetText } from './readSheet';
import { listColumns, SheetError, type Sheet } from './sheet';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

type ProblemDetail = ErrorDetail & { code: RosterProblemCode };

export type RosterSource = { filePath: string } | { text: string };

interface RosterOptions {
  language: Language;
  domain?: string;
  signUpDomains?: string[];
  columnOverrides?: Partial<RosterColumns>;
}

function findValueProblem(email: string, studentId: string): ProblemDetail | null {
  if (!email) return { code: 'rosterEmailMissing' };
  if (isBareLogin(email)) return { code: 'rosterDomainMissing' };
  if (email.length > MAX_LENGTH.email || !isEmailAddress(email)) {
    return { code: 'rosterEmailInvalid' };
  }
  if (countCharacters(studentId) > MAX_STUDENT_ID_LENGTH) {
    return { code: 'rosterStudentIdInvalid', values: { max: MAX_STUDENT_ID_LENGTH } };
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(studentId)) {
    return { code: 'rosterStudentIdRounded', values: { studentId } };
  }
  return null;
}

/** An address that cannot sign up could never accept its invitation. */
function findDomainProblem(email: string, signUpDomains: string[]): ProblemDetail | null {
  if (hasAllowedDomain(email, signUpDomains)) return null;
  return { code: 'rosterDomainNotAllowed', values: { domains: formatDomains(signUpDomains) } };
}

function describeRepetition(code: RosterProblemCode, rowNumber?: number): ProblemDetail | null {
  return rowNumber === undefined ? null : { code, values: { rowNumber } };
}

function validatePeople(
  people: SheetPerson[],
  { language, domain, signUpDomains = [] }: RosterOptions,
): Pick<RosterPreview, 'rows' | 'problems'> {
  const rows: RosterRow[] = [];
  const problems: RosterProblem[] = [];
  const rowNumbersByEmail = new Map<string, number>();
  const rowNumbersByStudentId = new Map<string, number>();
  for (const { row, address, name, studentId } of people) {
    const { rowNumber } = row;
    const email = completeAddress(address, domain);
    const problem =
      findValueProblem(email, studentId) ??
      findDomainProblem(email, signUpDomains) ??
      describeRepetition('rosterDuplicate', rowNumbersByEmail.get(email)) ??
      describeRepetition('rosterStudentIdConflict', rowNumbersByStudentId.get(studentId));
    if (problem) {
      const message = translateError(language, problem);
      problems.push({ rowNumber, code: problem.code, message, value: email || name || studentId });
      continue;
    }
    rowNumbersByEmail.set(email, rowNumber);
    if (studentId) rowNumbersByStudentId.set(studentId, rowNumber);
    const truncatedName = Array.from(name).slice(0, MAX_LENGTH.userName).join('');
    rows.push({ email, name: truncatedName || null, studentId: studentId || null });
  }
  return { rows, problems };
}

export function buildRosterPreview(sheet: Sheet, options: RosterOptions): RosterPreview {
  if (sheet.rows.length === 0) throw new SheetError('sheetEmpty');
  const columns = { ...recognizeColumns(sheet), ...options.columnOverrides };
  const columnIndexes = listColumns(sheet).map(({ index }) => index);
  if (Object.values(columns).some((index) => index !== null && !columnIndexes.includes(index))) {
    throw new InvalidInputError({ columns: { code: 'sheetColumnMissing' } });
  }
  const people = listPeople(sheet.rows, columns);
  const sampleRows = [...people.map(({ row }) => row), ...sheet.rows];
  return {
    ...validatePeople(people, options),
    columns,
    sheetColumns: listColumns({ headers: sheet.headers, rows: sampleRows }),
    hasBareLogins: hasBareLogins(people),
    guessedEncoding: sheet.guessedEncoding,
  };
}

/** Reports an unusable sheet under the field `file` or `text`, whichever `source` came from. */
export async function previewRoster({
  source,
  ...options
}: RosterOptions & { source: RosterSource }): Promise<RosterPreview> {
  if ('filePath' in source) {
    return buildRosterPreview(await readSheetFile(await readFile(source.filePath)), options);
  }
  try {
    return buildRosterPreview(readSheetText(source.text), options);
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    throw new InvalidInputError({ text: { code: error.code, values: error.options.values } });
  }
}
