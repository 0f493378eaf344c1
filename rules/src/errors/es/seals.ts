export const sealErrors = {
  invalidSha256: 'Una suma SHA-256 tiene 64 dígitos hexadecimales',
  sealSuperseded: 'Después enviaste una entrega más reciente',
  sealMismatch: 'No son el texto y los archivos con los que reservaste tu hora',
};
