export const receipts = {
  subject: 'Receipt for your answer to {{title}}',
  removedTitle: 'a removed assignment',
  summary:
    'Your answer to {{title}} in {{forumName}} has been handed in.\n\n' +
    'Received: {{time}}\nVersion: {{versionNumber}}',
  late: 'It arrived after the deadline and is marked as late.',
  file_one: '{{fileName}}\nSize: {{count, number}} byte\nSHA-256: {{sha256}}',
  file_other: '{{fileName}}\nSize: {{count, number}} bytes\nSHA-256: {{sha256}}',
  noFiles: 'It has no files.',
  footer: 'Keep this email as your receipt. You can see your answer at {{url}}',
};
