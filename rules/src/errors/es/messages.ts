export const messageErrors = {
  messageEmpty: 'Escribe un mensaje o adjunta un archivo',
  noSharedForum: 'Solo puedes escribir a quienes comparten un foro contigo',
  noLongerShareForum: 'Ya no compartes ningún foro con esta persona',
  conversationWithSelf: 'Elige a otra persona',
};
