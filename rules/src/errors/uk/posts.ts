export const postErrors = {
  postEmpty: 'Напишіть щось або прикріпіть файл',
  mediaEmpty: 'Прикріпіть принаймні одне фото чи файл',
  tooManyFormulas: 'Використайте не більше {{max}} формул',
  postRemoved: 'Допис видалено',
  postKindNotAllowed: 'Ви не можете створити тут допис такого типу',
  wrongPostKind: 'Це не стосується дописів такого типу',
};
