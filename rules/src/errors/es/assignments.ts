export const assignmentErrors = {
  dueTimeInPast: 'Elige una fecha y hora futuras',
  maxScoreBelowGivenScore: 'Ya hay una nota de {{score}}, así que la máxima no puede ser menor',
  reopeningNotConfirmed:
    'Esto permite entregar a estudiantes que han visto las entregas de sus compañeros. Confirma para continuar',
  gradersOnly: 'Solo pueden hacerlo los docentes que gestionan esta tarea',
  gradersDoNotHandIn: 'Tú gestionas esta tarea, así que no puedes entregarla',
  assignmentEnded: 'Esta tarea ha terminado',
  assignmentRemoved: 'Esta tarea se eliminó',
  availableAfterDeadline: 'Disponible tras la fecha límite',
  answerEmpty: 'Escribe una respuesta o adjunta un archivo',
  answerNotHandedIn: 'No has hecho ninguna entrega',
  scoreNotInteger: 'La nota debe ser un número entero, solo con cifras',
  scoreOutOfRange: 'La nota debe estar entre 0 y {{max}}',
  staleRevision: 'Esta entrega se ha calificado o reenviado desde que la abriste',
};
