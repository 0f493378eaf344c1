export const sheetErrors = {
  sheetRequired: 'Choose a file or paste addresses, but not both',
  sheetEmpty: 'Nobody is listed here. In a workbook, the list has to be on the first sheet',
  sheetUnreadable: 'This file is damaged, or in a format that can’t be read. Save it again as CSV',
  sheetLegacyFormat: 'This is an old or password-protected Office file. Open it and save it as CSV',
  sheetUnmatchedQuote: 'Row {{rowNumber}} has a stray quotation mark. Remove it and try again',
  sheetTooManyRows: 'A list can have at most {{max, number}} rows. Split it into several',
  sheetTooLarge: 'This sheet has too many cells. Keep only the rows and columns you need',
  sheetColumnMissing: 'The file has no such column',
  invalidLoginDomain: 'Enter the part after the @, like uni.example',
  rosterEmailMissing: 'No email address',
  rosterEmailInvalid: 'This isn’t an email address',
  rosterDomainMissing: 'This is a login without a domain. Enter your campus’s domain',
  rosterDomainNotAllowed: 'Only campus addresses can sign up ({{domains}})',
  rosterDuplicate: 'Already listed in row {{rowNumber}}',
  rosterStudentIdConflict: 'Row {{rowNumber}} gives the same student ID to another address',
  rosterStudentIdInvalid: 'A student ID can have at most {{max}} characters',
  rosterStudentIdRounded:
    'The spreadsheet shortened this student ID to {{studentId}}. Format the column as text',
  campusGradebookIsWorkbook:
    'An Excel workbook can’t be filled in. Export the gradebook as CSV or tab-separated text (in Moodle, “Plain text file”)',
  campusGradebookUnrecognized:
    'No column is headed as an email address, login or student ID. Names alone are never matched',
  campusGradebookEncoding:
    'This file mixes text encodings, so saving it would alter it. Export it again',
  pairsRequired: 'Choose a column for at least one assignment',
  pairedColumnRepeated: 'Each column can take only one assignment',
  pairedColumnUnavailable: 'That column is missing or can’t take scores',
  pairedAssignmentUnavailable: 'One of these assignments isn’t in this class',
};
