export const messageErrors = {
  messageEmpty: 'Напишіть повідомлення або прикріпіть файл',
  noSharedForum: 'Писати можна лише тим, з ким ви маєте спільний форум',
  noLongerShareForum: 'У вас більше немає спільного форуму',
  conversationWithSelf: 'Виберіть когось, крім себе',
};
