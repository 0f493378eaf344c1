export const roster = {
  invitationMail: {
    subject: 'Tienes una invitación a «{{forumName}}» en Quadside',
    text: `Figuras en la lista de «{{forumName}}», que imparte {{teacherName}}.

Para unirte a la clase, inicia sesión en Quadside o crea una cuenta con {{email}}, y acepta la invitación en Inicio:

{{url}}

Si no cursas esta clase, puedes ignorar este correo. No se te añadirá si no aceptas.`,
  },
};
