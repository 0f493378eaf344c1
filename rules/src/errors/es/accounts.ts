export const accountErrors = {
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
};
