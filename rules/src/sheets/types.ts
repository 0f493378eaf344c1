export const ROSTER_FIELDS = ['email', 'name', 'firstName', 'lastName', 'studentId'] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

/** The column index of each field, or null for none. The `email` column may hold bare logins. */
export type RosterColumns = Record<RosterField, number | null>;

export interface SheetColumn {
  /** Zero-based. */
  index: number;
  /** Empty when the sheet has no header row. */
  header: string;
  /** The column's first value, or empty. */
  sample: string;
}

export interface RosterRow {
  /** Trimmed and lower-cased; unique within a preview. */
  email: string;
  name: string | null;
  studentId: string | null;
}

export type RosterProblemCode =
  | 'rosterEmailMissing'
  | 'rosterEmailInvalid'
  | 'rosterDomainMissing'
  | 'rosterDomainNotAllowed'
  | 'rosterDuplicate'
  | 'rosterStudentIdConflict'
  | 'rosterStudentIdInvalid'
  | 'rosterStudentIdRounded';

/** Why a row of the sheet is absent from `rows`. */
export interface RosterProblem {
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number;
  code: RosterProblemCode;
  message: string;
  /** Identifies the row to the reader: its address, login, name or student ID. */
  value: string;
}

export interface RosterPreview {
  rows: RosterRow[];
  problems: RosterProblem[];
  /** The columns that were used: those recognised, overridden by the request's `columns`. */
  columns: RosterColumns;
  sheetColumns: SheetColumn[];
  /** True when a row has a login without a domain, whether or not the request gave `domain`. */
  hasBareLogins: boolean;
  /** Set when the file is not in Unicode, so that names may have wrong letters: "Windows-1250". */
  guessedEncoding?: string;
}
