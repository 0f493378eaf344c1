export const sealErrors = {
  invalidSha256: 'A SHA-256 checksum has 64 hexadecimal digits',
  sealSuperseded: 'You have submitted a newer answer since',
  sealMismatch: 'This isn’t the text and files that you secured your time with',
};
