export const receipts = {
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
};
