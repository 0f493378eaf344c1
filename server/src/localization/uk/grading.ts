export const grading = {
  reminderMail: {
    subject: 'Нагадування: здайте «{{title}}»',
    open: 'Ви ще не здали роботу до завдання «{{title}}» на курсі «{{forumName}}». Термін: {{deadline}}.\n\nЗдати можна тут: {{url}}',
    late: 'Ви ще не здали роботу до завдання «{{title}}» на курсі «{{forumName}}». Термін минув ({{deadline}}), але її ще можна здати із запізненням.\n\nЗдати можна тут: {{url}}',
  },
};
