export const fileErrors = {
  fileRequired: 'Send exactly one file, in the multipart field “file”',
  fileTooLarge: 'Files can be at most {{maxMegabytes}} MB',
  fileIsExecutable: 'Programs and installers can’t be attached',
  fileIsNotText: 'This file can’t be shown as text. Open or save it instead',
  fileIncomplete: 'Only part of the file arrived. Try again',
  attachmentUnavailable: 'One of the files is no longer on the server and has to be uploaded again',
  linkExpired: 'This link has expired. Open the file from Quadside again',
  rangeNotSatisfiable: 'That range is outside the file',
};
