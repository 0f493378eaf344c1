export const notifications = {
  authored: '{{name}}: {{text}}',
  activity: {
    joinRequest: { title: '{{name}} asked to join', body: '{{forumName}}' },
    joinApproved: { title: 'Your request to join was approved', body: '{{forumName}}' },
    lecturerJoined: {
      title: '{{name}} joined with a lecturer’s account',
      body: 'You can make them a co-lecturer of {{forumName}}.',
    },
    report: { title: 'There is a new report to review', body: '{{forumName}}' },
    extensionRequest: { title: '{{name}} asked for more time', body: '{{title}}' },
    extensionGranted: { title: 'You have a new due time for “{{title}}”', body: 'Due {{time}}' },
    extensionDeclined: {
      title: 'Your request for more time for “{{title}}” was declined',
      body: 'Due {{time}}',
    },
    extensionEnded: { title: 'Your extension for “{{title}}” has ended', body: 'Due {{time}}' },
    newAssignment: { title: 'New assignment: {{title}}', body: 'Due {{time}}' },
    dueTimeMoved: { title: 'The due time of “{{title}}” has moved', body: 'Due {{time}}' },
    eventMoved: { title: 'The time of “{{title}}” has changed', body: '{{time}}' },
    grade: { title: 'Your answer has been graded', body: '{{title}}' },
    reply: { title: '{{name}} replied to “{{title}}”', body: '{{text}}' },
    mention: { title: '{{name}} mentioned you', body: '{{text}}' },
  },
  mail: {
    subject: '[{{forumName}}] {{title}}',
    digestSubject_one: '{{count}} thing you missed on Quadside',
    digestSubject_other: '{{count}} things you missed on Quadside',
    messageTitle: 'Unread message from {{name}}',
    more_one: 'And {{count}} more: {{url}}',
    more_other: 'And {{count}} more: {{url}}',
    footer:
      'Choose what you hear about: {{profileUrl}}\nUnsubscribe from these emails: {{unsubscribeUrl}}',
  },
  unsubscribe: {
    confirm: {
      title: 'Unsubscribe from Quadside emails?',
      text: 'You’ll get no more daily digests, and no emails about new assignments or moved times. Receipts, sign-in codes and reminders that a lecturer sends still arrive.',
    },
    done: {
      title: 'You’re unsubscribed',
      text: 'The bell in Quadside still lists what concerns you. You can turn emails on again in your profile.',
    },
    button: 'Unsubscribe',
    openProfile: 'Open my profile',
  },
};
