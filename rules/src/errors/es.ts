import type { ErrorCode } from './types';

export const spanishErrors: Record<ErrorCode, string> = {
  // Any request
  required: 'Este campo es obligatorio',
  invalidValue: 'Este valor no es válido',
  invalidCharacters: 'Contiene caracteres que no se pueden guardar',
  invalidTimestamp: 'Usa una fecha y hora reales con zona horaria, como 2027-03-29T16:00:00Z',
  invalidChoice: 'Elige entre: {{choices}}',
  invalidCursor: 'Esta lista ha cambiado. Actualízala e inténtalo de nuevo',
  integerOutOfRange: 'Escribe un número entero de {{min, number}} a {{max, number}}',
  tooShort: 'Usa al menos {{min, number}} caracteres',
  tooLong: 'Usa {{max, number}} caracteres como máximo',
  tooManyAttachments: 'Adjunta {{max}} archivos como máximo',
  malformedRequest: 'El servidor no pudo leer la solicitud',
  requestTooLarge: 'Es demasiado para enviarlo de una vez',
  unauthenticated: 'Inicia sesión para continuar',
  forbidden: 'No tienes permiso para hacer eso',
  notFound: 'No está disponible. Puede que se haya eliminado',
  serviceUnavailable: 'El servidor está ocupado. Inténtalo de nuevo en un momento',
  internalError: 'Algo ha fallado en el servidor. Inténtalo de nuevo',

  // Rate limits and quotas
  tooManyAttempts:
    'Demasiados intentos fallidos. Inténtalo de nuevo {{minutes, relativetime(minute)}}',
  tooManyMails:
    'Se han pedido demasiados correos. Mira en tu bandeja de entrada y en spam, o inténtalo de nuevo {{minutes, relativetime(minute)}}',
  tooManyRequests: 'Son muchas acciones seguidas. Espera un minuto e inténtalo de nuevo',
  tooManyUploads:
    'Se están subiendo demasiados archivos a la vez. Inténtalo de nuevo en un momento',
  tooManyConnections:
    'Quadside está abierto en demasiados sitios. Cierra algunas pestañas e inténtalo de nuevo',
  storageQuotaExceeded:
    'Este archivo no cabe en tus {{quotaMegabytes, number}} MB de almacenamiento. Elimina publicaciones o mensajes con archivos que ya no necesites e inténtalo de nuevo',

  // Accounts
  invalidEmail: 'Escribe un correo como nombre@universidad.edu',
  emailDomainNotAllowed: 'Usa tu correo del campus ({{domains}})',
  lecturerDomainNotAllowed: 'Usa tu correo de personal ({{domains}}) o regístrate como estudiante',
  incorrectCredentials: 'El correo y la contraseña no coinciden',
  accountSuspended:
    'Esta cuenta está suspendida. Contacta con el servicio de informática de tu campus',
  incorrectPassword: 'Esa no es tu contraseña actual',
  avatarRequiresImage: 'Elige una imagen JPEG, PNG o WebP',
  deletionKeywordRequired: 'Escribe {{keyword}} en mayúsculas',
  tooManySuccessors: 'Elige nuevos propietarios para {{max}} foros como máximo cada vez',
  malformedCode: 'Introduce los {{length}} dígitos del correo',
  incorrectCode: 'Ese código no es correcto. Mira el correo más reciente',
  expiredCode: 'Ese código ha caducado. Elige «Reenviar» para recibir otro',
  tooManyCodeAttempts: 'Demasiados códigos incorrectos. Elige «Reenviar» para recibir otro',
  unknownTicket: 'Esta solicitud ha caducado o ya se confirmó. Inicia sesión o empieza de nuevo',
  invalidServerAddress: 'Escribe una dirección como quadside.universidad.edu',

  // Forums
  classRequiresLecturer: 'Solo los docentes pueden crear una clase',
  courseCodeRequiresClass: 'Solo una clase tiene código de asignatura',
  publicClassRequiresTeacher: 'Solo un propietario que imparta esta clase puede hacerla pública',
  classArchived: 'Esta clase está archivada, así que no admite cambios ni nuevos miembros',
  archiveRequiresTeacher:
    'Solo se puede archivar o restaurar una clase, y debe hacerlo un docente que la imparta',
  joinCodeLength: 'Un código de acceso tiene {{length}} letras y números',
  joinCodeCharacters: 'Los códigos de acceso nunca llevan 0, O, 1, I, L ni símbolos',
  joinCodeUnknown: 'Ninguna clase ni foro tiene este código. Revísalo o pide el actual',
  joinTargetRequired: 'Indica un código de acceso o un foro',
  membershipRequired: 'Solo los miembros pueden ver esto',
  requestPending: 'Solicitud pendiente',
  membershipEnded: 'Esta persona se ha ido o ha retirado su solicitud',
  approvalRequired: 'Aprueba antes la solicitud de esta persona',
  requestAlreadyApproved: 'Esta solicitud ya está aprobada',
  teacherRequiresLecturer: 'Solo un docente puede ser codocente',
  lastMemberRemaining: 'Todos los demás acaban de irse, así que si sales ahora se eliminará todo',
  successorUnavailable: 'Esa persona ya no está en {{forumName}}. Elige a otro propietario',

  // Rosters
  rosterFull: 'Una lista de clase admite {{max}} personas como máximo',
  invitationEnded: 'Esta invitación ya no está vigente',

  // Posts
  postEmpty: 'Escribe algo o adjunta un archivo',
  mediaEmpty: 'Adjunta al menos una foto o un archivo',
  tooManyFormulas: 'Usa {{max}} fórmulas como máximo',
  postRemoved: 'Publicación eliminada',
  postKindNotAllowed: 'No puedes crear este tipo de publicación aquí',
  wrongPostKind: 'Esto no se aplica a este tipo de publicación',

  // Moderation
  tooManyPins: 'Se pueden fijar hasta {{max}} publicaciones. Deja de fijar una antes',
  commentsLocked: 'Los comentarios están cerrados',
  tooManyMentions: 'Usa {{max}} menciones como máximo',
  mentionNotMember: '@{{name}} no es miembro aquí. Quita la mención',

  // Questions
  anonymityOff: 'Aquí están desactivadas las publicaciones anónimas',
  pictureNotAnonymous:
    'No se pueden quitar los datos de la cámara de {{fileName}}. Adjunta una captura de pantalla o un JPEG más pequeño',
  notQuestion: 'Esto solo se aplica a las preguntas',
  ownContentMark: 'No puedes marcar algo que has escrito tú',

  // Events
  endNotAfterStart: 'El fin debe ser posterior al inicio',
  eventEnded: 'Este evento ha terminado',

  // Surveys
  tooFewOptions: 'Indica al menos {{min}} opciones',
  tooManyOptions: 'Una encuesta tiene {{max}} opciones como máximo',
  duplicateOption: 'Las opciones deben ser distintas',
  closeTimeInPast: 'Elige una fecha y hora futuras',
  surveyFrozen: 'Alguien ya ha votado, así que no se pueden cambiar las opciones',
  surveyClosed: 'Encuesta cerrada',
  voteEmpty: 'Elige una opción',
  singleChoiceOnly: 'Elige una sola opción',
  unknownOption: 'Esa opción ya no está en la encuesta. Vuelve a elegir',

  // Assignments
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

  // Extensions
  extensionNotAfterDeadline: 'Elige un momento posterior a la fecha límite de la clase',
  requestNotAfterDeadline: 'Elige un momento posterior a tu fecha límite actual',
  extensionStudentNotFound: 'Esta persona no es estudiante de esta clase',
  extensionRequestNotPending: 'Esta solicitud ya tiene respuesta',

  // Sealed answers
  invalidSha256: 'Una suma SHA-256 tiene 64 dígitos hexadecimales',
  sealSuperseded: 'Después enviaste una entrega más reciente',
  sealMismatch: 'No son el texto y los archivos con los que reservaste tu hora',

  // Files
  fileRequired: 'Envía un solo archivo, en el campo multipart «file»',
  fileTooLarge: 'El máximo por archivo es de {{maxMegabytes}} MB',
  fileIsExecutable: 'No se pueden adjuntar programas ni instaladores',
  fileIsNotText: 'Este archivo no se puede mostrar como texto. Ábrelo o guárdalo',
  fileIncomplete: 'Solo llegó una parte del archivo. Inténtalo de nuevo',
  attachmentUnavailable: 'Uno de los archivos ya no está en el servidor y hay que volver a subirlo',
  linkExpired: 'Este enlace ha caducado. Vuelve a abrir el archivo desde Quadside',
  rangeNotSatisfiable: 'Ese intervalo está fuera del archivo',

  // Roster and gradebook files
  sheetRequired: 'Elige un archivo o pega direcciones, pero no ambas cosas',
  sheetEmpty: 'Aquí no figura nadie. En un libro de Excel, la lista debe estar en la primera hoja',
  sheetUnreadable:
    'Este archivo está dañado o tiene un formato que no se puede leer. Vuelve a guardarlo como CSV UTF-8',
  sheetLegacyFormat:
    'Es un archivo de Office antiguo o protegido con contraseña. Ábrelo y guárdalo como CSV',
  sheetUnmatchedQuote:
    'La fila {{rowNumber}} tiene unas comillas sueltas. Quítalas e inténtalo de nuevo',
  sheetTooManyRows: 'Una lista puede tener {{max, number}} filas como máximo. Divídela en varias',
  sheetTooLarge: 'Esta hoja tiene demasiadas celdas. Deja solo las filas y columnas que necesites',
  sheetColumnMissing: 'El archivo no tiene esa columna',
  invalidLoginDomain: 'Escribe lo que va después de la @, como uni.example',
  rosterEmailMissing: 'Falta el correo',
  rosterEmailInvalid: 'No es una dirección de correo',
  rosterDomainMissing: 'Es un usuario sin dominio. Escribe el dominio de tu campus',
  rosterDomainNotAllowed: 'Solo pueden registrarse direcciones del campus ({{domains}})',
  rosterDuplicate: 'Ya figura en la fila {{rowNumber}}',
  rosterStudentIdConflict: 'La fila {{rowNumber}} da el mismo número de matrícula a otra dirección',
  rosterStudentIdInvalid: 'Un número de matrícula puede tener {{max}} caracteres como máximo',
  rosterStudentIdRounded:
    'La hoja de cálculo acortó este número de matrícula a {{studentId}}. Da formato de texto a la columna',
  campusGradebookIsWorkbook:
    'No se puede rellenar un libro de Excel. Exporta las calificaciones como CSV o texto separado por tabulaciones (en Moodle, como archivo de texto plano)',
  campusGradebookUnrecognized:
    'Ninguna columna tiene un encabezado de correo, usuario o número de matrícula. Nunca se empareja solo por el nombre',
  campusGradebookEncoding:
    'Este archivo mezcla codificaciones de texto y se alteraría al guardarlo. Vuelve a exportarlo',
  pairsRequired: 'Elige una columna para al menos una tarea',
  pairedColumnRepeated: 'Cada columna solo admite una tarea',
  pairedColumnUnavailable: 'Esa columna no existe o no admite notas',
  pairedAssignmentUnavailable: 'Una de estas tareas no es de esta clase',

  // Messages
  messageEmpty: 'Escribe un mensaje o adjunta un archivo',
  noSharedForum: 'Solo puedes escribir a quienes comparten un foro contigo',
  noLongerShareForum: 'Ya no compartes ningún foro con esta persona',
  conversationWithSelf: 'Elige a otra persona',

  // Blocks and reports
  blockingSelf: 'No puedes bloquearte',
  recipientBlocked: 'Desbloquea a esta persona para enviarle un mensaje',
  messagesNotAccepted: 'Esta persona no acepta tus mensajes',
  reportingOwnContent: 'No puedes denunciar algo que has escrito tú',
  reportReasonRequired: 'Elige un motivo',
  reportNoteRequired: 'Explica qué ocurre',
  messageDeleted: 'Este mensaje se ha eliminado',

  // Notifications
  invalidTimeZone: 'Usa el nombre de una zona horaria, como Europe/Madrid',
  invalidUnsubscribeLink:
    'Este enlace no es válido. Desactiva los correos en tu perfil de Quadside',
};
