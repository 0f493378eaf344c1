export const roster = {
  invitationMail: {
    subject: 'You’re invited to “{{forumName}}” on Quadside',
    text: `You’re on the roster of “{{forumName}}”, taught by {{teacherName}}.

To join the class, sign in to Quadside or create an account with {{email}}, then accept the invitation on Home:

{{url}}

If you aren’t taking this class, you can ignore this email. You won’t be added unless you accept.`,
  },
};
