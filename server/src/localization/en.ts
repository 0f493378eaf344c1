/** Text that only the server produces: mail, exports and placeholders in replies. */
export const englishTexts = {
  accounts: {
    anonymousUser: 'Anonymous',
    deletedUser: 'Deleted user',
    codeMail: {
      signUp: {
        subject: '{{code}} is your Quadside code',
        text: `Enter this code in Quadside to finish creating your account:

{{code}}

It works once, for {{minutes}} minutes. Don’t share it with anyone.

If you didn’t sign up, you can ignore this email.`,
      },
      passwordReset: {
        subject: '{{code}} is your Quadside password reset code',
        text: `Enter this code in Quadside to choose a new password:

{{code}}

It works once, for {{minutes}} minutes. Don’t share it with anyone.

If you didn’t ask for it, you can ignore this email. Your password hasn’t changed.`,
      },
    },
    noticeMail: {
      signUp: {
        subject: 'You already have a Quadside account',
        text: `Someone tried to sign up for Quadside with this address, but it already has an account.

If that was you, sign in instead, or choose “Forgot password?” on the sign-in screen:

{{url}}

If it wasn’t you, you can ignore this email. Your account hasn’t changed.`,
      },
      passwordReset: {
        subject: 'No Quadside account uses this address',
        text: `Someone asked to reset a Quadside password for this address, but it has no account.

If that was you, try the address you signed up with, or create an account:

{{url}}

If it wasn’t you, you can ignore this email.`,
      },
    },
  },

  admin: {
    testMail: {
      subject: 'Quadside test email',
      text: 'The Quadside server at {{publicUrl}} can send email to this address.',
    },
  },

  agenda: {
    calendarName: 'Quadside',
    summaries: {
      assignment: 'Due: {{title}} ({{forumName}})',
      event: '{{title}} ({{forumName}})',
      survey: 'Survey closes: {{title}} ({{forumName}})',
    },
    states: {
      toDo: 'You haven’t handed in an answer.',
      overdue: 'You can still hand in a late answer.',
      handedIn: 'You’ve handed in your answer.',
      going: 'You’re going.',
      notGoing: 'You’re not going.',
      voted: 'You’ve voted.',
    },
    extended: 'This due time includes your extension.',
  },

  dataExport: {
    fileName: 'My Quadside data',
    readme: `Your Quadside data

Each .json file lists one kind of record, and opens in a text editor or a browser.
Times that end in Z are in UTC. The "files" folder holds your photo and everything you
attached to posts, answers and messages.

Not included:
- What other people wrote, such as messages sent to you
- Scores that haven’t been released yet, and scores you gave to others
- The names of forums you’re no longer in, and the titles of others’ posts there
- Drafts and unsent messages, which are only on your device
`,
  },

  gradebook: {
    title: 'Gradebook',
    fileName: '{{className}} gradebook',
    removedAssignment: 'Removed assignment',
    columns: {
      name: 'Name',
      email: 'Email',
      studentId: 'Student ID',
      assignment: '{{title}} (out of {{maxScore}})',
      total: 'Total',
    },
    formerMember: '{{name}} (left the class)',
    answersFileName: '{{title}} answers',
    answerTextFileName: 'Typed answer.txt',
  },

  grading: {
    reminderMail: {
      subject: 'Reminder: hand in “{{title}}”',
      open: 'You haven’t handed in an answer to “{{title}}” in {{forumName}}. It is due on {{deadline}}.\n\nHand it in here: {{url}}',
      late: 'You haven’t handed in an answer to “{{title}}” in {{forumName}}. It was due on {{deadline}}, but you can still hand in a late answer.\n\nHand it in here: {{url}}',
    },
  },

  notifications: {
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
      eventMoved: { title: 'The time or place of “{{title}}” has changed', body: '{{time}}' },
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
  },

  receipts: {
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
  },

  roster: {
    invitationMail: {
      subject: 'You’re invited to “{{forumName}}” on Quadside',
      text: `You’re on the roster of “{{forumName}}”, taught by {{teacherName}}.

To join the class, sign in to Quadside or create an account with {{email}}, then accept the invitation on Home:

{{url}}

If you aren’t taking this class, you can ignore this email. You won’t be added unless you accept.`,
    },
  },
};
