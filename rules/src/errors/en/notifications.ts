export const notificationErrors = {
  invalidTimeZone: 'Use the name of a time zone, like Europe/Berlin',
  invalidUnsubscribeLink: 'This link isn’t valid. Turn off emails in your Quadside profile instead',
};
