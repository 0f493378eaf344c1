export const notifications = {
  authored: '{{name}}: {{text}}',
  activity: {
    joinRequest: { title: '{{name}} ha pedido unirse', body: '{{forumName}}' },
    joinApproved: { title: 'Se ha aprobado tu solicitud para unirte', body: '{{forumName}}' },
    lecturerJoined: {
      title: '{{name}} se ha unido con una cuenta de docente',
      body: 'Puedes nombrar a esta persona codocente de {{forumName}}.',
    },
    report: { title: 'Hay una nueva denuncia por revisar', body: '{{forumName}}' },
    extensionRequest: { title: '{{name}} ha pedido más tiempo', body: '{{title}}' },
    extensionGranted: {
      title: 'Tienes una nueva fecha límite para «{{title}}»',
      body: 'Vence el {{time}}',
    },
    extensionDeclined: {
      title: 'Se ha rechazado tu solicitud de más tiempo para «{{title}}»',
      body: 'Vence el {{time}}',
    },
    extensionEnded: {
      title: 'Tu prórroga para «{{title}}» ha terminado',
      body: 'Vence el {{time}}',
    },
    newAssignment: { title: 'Nueva tarea: {{title}}', body: 'Vence el {{time}}' },
    dueTimeMoved: {
      title: 'Ha cambiado la fecha límite de «{{title}}»',
      body: 'Vence el {{time}}',
    },
    eventMoved: { title: 'Ha cambiado el horario de «{{title}}»', body: '{{time}}' },
    grade: { title: 'Han calificado tu entrega', body: '{{title}}' },
    reply: { title: '{{name}} ha respondido a «{{title}}»', body: '{{text}}' },
    mention: { title: '{{name}} te ha mencionado', body: '{{text}}' },
  },
  mail: {
    subject: '[{{forumName}}] {{title}}',
    digestSubject_one: '{{count}} novedad que te has perdido en Quadside',
    digestSubject_many: '{{count}} novedades que te has perdido en Quadside',
    digestSubject_other: '{{count}} novedades que te has perdido en Quadside',
    messageTitle: 'Mensaje sin leer de {{name}}',
    more_one: 'Y {{count}} más: {{url}}',
    more_many: 'Y {{count}} más: {{url}}',
    more_other: 'Y {{count}} más: {{url}}',
    footer:
      'Elige qué avisos recibes: {{profileUrl}}\nDarse de baja de estos correos: {{unsubscribeUrl}}',
  },
  unsubscribe: {
    confirm: {
      title: '¿Darte de baja de los correos de Quadside?',
      text: 'Dejarás de recibir resúmenes diarios y correos sobre tareas nuevas o cambios de fecha. Seguirán llegando los justificantes, los códigos de inicio de sesión y los recordatorios que envíe un docente.',
    },
    done: {
      title: 'Te has dado de baja',
      text: 'La campana de Quadside sigue mostrando lo que te afecta. Puedes volver a activar los correos en tu perfil.',
    },
    button: 'Darse de baja',
    openProfile: 'Abrir mi perfil',
  },
};
