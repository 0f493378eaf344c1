export const surveyErrors = {
  tooFewOptions: 'Indica al menos {{min}} opciones',
  tooManyOptions: 'Una encuesta tiene {{max}} opciones como máximo',
  duplicateOption: 'Las opciones deben ser distintas',
  closeTimeInPast: 'Elige una fecha y hora futuras',
  surveyFrozen: 'Alguien ya ha votado, así que no se pueden cambiar las opciones',
  surveyClosed: 'Encuesta cerrada',
  voteEmpty: 'Elige una opción',
  singleChoiceOnly: 'Elige una sola opción',
  unknownOption: 'Esa opción ya no está en la encuesta. Vuelve a elegir',
};
