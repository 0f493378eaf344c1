export const questionErrors = {
  anonymityOff: 'Aquí están desactivadas las publicaciones anónimas',
  notQuestion: 'Esto solo se aplica a las preguntas',
  ownContentMark: 'No puedes marcar algo que has escrito tú',
};
