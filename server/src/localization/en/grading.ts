export const grading = {
  reminderMail: {
    subject: 'Reminder: hand in “{{title}}”',
    open: 'You haven’t handed in an answer to “{{title}}” in {{forumName}}. It is due on {{deadline}}.\n\nHand it in here: {{url}}',
    late: 'You haven’t handed in an answer to “{{title}}” in {{forumName}}. It was due on {{deadline}}, but you can still hand in a late answer.\n\nHand it in here: {{url}}',
  },
};
