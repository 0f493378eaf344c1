export const admin = {
  testMail: {
    subject: 'Correo de prueba de Quadside',
    text: 'El servidor de Quadside en {{publicUrl}} puede enviar correo a esta dirección.',
  },
};
