export const limitErrors = {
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
};
