export const messageErrors = {
  messageEmpty: 'Write a message or attach a file',
  noSharedForum: 'You can only message people who share a forum with you',
  noLongerShareForum: 'You no longer share a forum',
  conversationWithSelf: 'Choose someone other than yourself',
};
