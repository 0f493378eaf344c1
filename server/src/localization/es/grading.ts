export const grading = {
  reminderMail: {
    subject: 'Recordatorio: entrega «{{title}}»',
    open: 'Aún no has entregado «{{title}}» en {{forumName}}. Vence el {{deadline}}.\n\nEntrega aquí: {{url}}',
    late: 'Aún no has entregado «{{title}}» en {{forumName}}. Venció el {{deadline}}, pero todavía puedes entregar con retraso.\n\nEntrega aquí: {{url}}',
  },
};
