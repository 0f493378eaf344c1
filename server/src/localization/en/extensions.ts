export const extensions = {
  decisionMail: {
    granted: {
      subject: 'You have a new due time for “{{title}}”',
      text: 'A lecturer has given you an extension for “{{title}}”.\n\nSee your new due time:\n{{url}}',
    },
    declined: {
      subject: 'Your request for more time for “{{title}}” was declined',
      text: 'Your due time for “{{title}}” hasn’t changed.\n\nOpen the assignment:\n{{url}}',
    },
    ended: {
      subject: 'Your extension for “{{title}}” has ended',
      text: 'A lecturer has ended your extension for “{{title}}”.\n\nOpen the assignment:\n{{url}}',
    },
  },
};
