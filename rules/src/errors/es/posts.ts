export const postErrors = {
  postEmpty: 'Escribe algo o adjunta un archivo',
  mediaEmpty: 'Adjunta al menos una foto o un archivo',
  tooManyFormulas: 'Usa {{max}} fórmulas como máximo',
  postRemoved: 'Publicación eliminada',
  postKindNotAllowed: 'No puedes crear este tipo de publicación aquí',
  wrongPostKind: 'Esto no se aplica a este tipo de publicación',
};
