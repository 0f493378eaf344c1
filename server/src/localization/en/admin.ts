export const admin = {
  testMail: {
    subject: 'Quadside test email',
    text: 'The Quadside server at {{publicUrl}} can send email to this address.',
  },
};
