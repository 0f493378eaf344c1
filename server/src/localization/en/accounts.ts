export const accounts = {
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
};
