export const sealErrors = {
  invalidSha256: 'Контрольна сума SHA-256 має 64 шістнадцяткові цифри',
  sealSuperseded: 'Відтоді ви надіслали новішу версію роботи',
  sealMismatch: 'Це не ті текст і файли, з якими ви зафіксували час',
};
