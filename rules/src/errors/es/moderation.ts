export const moderationErrors = {
  tooManyPins: 'Se pueden fijar hasta {{max}} publicaciones. Deja de fijar una antes.',
  commentsLocked: 'Los comentarios están cerrados',
  tooManyMentions: 'Usa {{max}} menciones como máximo',
  mentionNotMember: '@{{name}} no es miembro aquí. Quita la mención.',
};
