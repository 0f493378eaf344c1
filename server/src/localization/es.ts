export const spanishTexts = {
  accounts: {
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
  },

  admin: {
    testMail: {
      subject: 'Correo de prueba de Quadside',
      text: 'El servidor de Quadside en {{publicUrl}} puede enviar correo a esta dirección.',
    },
  },

  agenda: {
    calendarName: 'Quadside',
    summaries: {
      assignment: 'Vence: {{title}} ({{forumName}})',
      event: '{{title}} ({{forumName}})',
      survey: 'Cierre de encuesta: {{title}} ({{forumName}})',
    },
    states: {
      toDo: 'Aún no has entregado.',
      overdue: 'Aún puedes entregar con retraso.',
      handedIn: 'Ya has entregado.',
      going: 'Vas a asistir.',
      notGoing: 'No vas a asistir.',
      voted: 'Ya has votado.',
    },
    extended: 'Esta fecha límite incluye tu prórroga.',
  },

  dataExport: {
    fileName: 'Mis datos de Quadside',
    readme: `Tus datos de Quadside

Cada archivo .json contiene un tipo de registro y se abre con un editor de texto o un navegador.
Las horas que terminan en Z están en UTC. La carpeta "files" contiene tu foto y todo lo que
adjuntaste a publicaciones, entregas y mensajes.

No se incluye:
- Lo que escribieron otras personas, como los mensajes que recibiste
- Las notas aún sin publicar y las que pusiste a otros
- Los nombres de los foros en los que ya no estás y los títulos de las publicaciones ajenas en ellos
- Los borradores y mensajes sin enviar, que solo están en tu dispositivo
`,
  },

  gradebook: {
    title: 'Calificaciones',
    fileName: 'Calificaciones de {{className}}',
    removedAssignment: 'Tarea eliminada',
    columns: {
      name: 'Nombre',
      email: 'Correo electrónico',
      studentId: 'Número de matrícula',
      assignment: '{{title}} (sobre {{maxScore}})',
      total: 'Total',
    },
    formerMember: '{{name}} (dejó la clase)',
    answersFileName: 'Entregas de {{title}}',
    answerTextFileName: 'Respuesta escrita.txt',
  },

  grading: {
    reminderMail: {
      subject: 'Recordatorio: entrega «{{title}}»',
      open: 'Aún no has entregado «{{title}}» en {{forumName}}. Vence el {{deadline}}.\n\nEntrega aquí: {{url}}',
      late: 'Aún no has entregado «{{title}}» en {{forumName}}. Venció el {{deadline}}, pero todavía puedes entregar con retraso.\n\nEntrega aquí: {{url}}',
    },
  },

  notifications: {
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
      eventMoved: { title: 'Ha cambiado el horario o el lugar de «{{title}}»', body: '{{time}}' },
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
  },

  receipts: {
    subject: 'Justificante de tu entrega: {{title}}',
    removedTitle: 'una tarea eliminada',
    summary:
      'Se ha recibido tu entrega de {{title}} en {{forumName}}.\n\nRecibida: {{time}}\nVersión: {{versionNumber}}',
    late: 'Llegó después de la fecha límite y está marcada con retraso.',
    file_one: '{{fileName}}\nTamaño: {{count, number}} byte\nSHA-256: {{sha256}}',
    file_many: '{{fileName}}\nTamaño: {{count, number}} bytes\nSHA-256: {{sha256}}',
    file_other: '{{fileName}}\nTamaño: {{count, number}} bytes\nSHA-256: {{sha256}}',
    noFiles: 'No tiene archivos.',
    footer: 'Guarda este correo como justificante. Puedes ver tu entrega en {{url}}',
  },

  roster: {
    invitationMail: {
      subject: 'Tienes una invitación a «{{forumName}}» en Quadside',
      text: `Figuras en la lista de «{{forumName}}», que imparte {{teacherName}}.

Para unirte a la clase, inicia sesión en Quadside o crea una cuenta con {{email}}, y acepta la invitación en Inicio:

{{url}}

Si no cursas esta clase, puedes ignorar este correo. No se te añadirá si no aceptas.`,
    },
  },
};
