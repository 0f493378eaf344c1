export const accounts = {
  anonymousUser: 'Anónimo',
  deletedUser: 'Usuario eliminado',
  codeMail: {
    signUp: {
      subject: '{{code}} es tu código de Quadside',
      text: `Introduce este código en Quadside para terminar de crear tu cuenta:

{{code}}

Sirve una sola vez, durante {{minutes}} minutos. No lo compartas con nadie.

Si no te has registrado, puedes ignorar este correo.`,
    },
    passwordReset: {
      subject: '{{code}} es tu código para restablecer la contraseña de Quadside',
      text: `Introduce este código en Quadside para elegir una nueva contraseña:

{{code}}

Sirve una sola vez, durante {{minutes}} minutos. No lo compartas con nadie.

Si no lo has pedido, puedes ignorar este correo. Tu contraseña no ha cambiado.`,
    },
  },
  noticeMail: {
    signUp: {
      subject: 'Ya tienes una cuenta de Quadside',
      text: `Alguien ha intentado registrarse en Quadside con esta dirección, pero ya tiene una cuenta.

Si fuiste tú, inicia sesión o elige «¿Olvidaste la contraseña?» en la pantalla de inicio de sesión:

{{url}}

Si no fuiste tú, puedes ignorar este correo. Tu cuenta no ha cambiado.`,
    },
    passwordReset: {
      subject: 'Ninguna cuenta de Quadside usa esta dirección',
      text: `Alguien ha pedido restablecer la contraseña de Quadside de esta dirección, pero no tiene cuenta.

Si fuiste tú, prueba con la dirección con la que te registraste o crea una cuenta:

{{url}}

Si no fuiste tú, puedes ignorar este correo.`,
    },
  },
};
