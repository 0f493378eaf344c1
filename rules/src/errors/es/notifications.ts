export const notificationErrors = {
  invalidTimeZone: 'Usa el nombre de una zona horaria, como Europe/Madrid',
  invalidUnsubscribeLink:
    'Este enlace no es válido. Desactiva los correos en tu perfil de Quadside',
};
