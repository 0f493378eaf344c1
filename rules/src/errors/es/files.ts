export const fileErrors = {
  fileRequired: 'Envía un solo archivo, en el campo multipart «file»',
  fileTooLarge: 'El máximo por archivo es de {{maxMegabytes}} MB',
  fileIsExecutable: 'No se pueden adjuntar programas ni instaladores',
  fileIsNotText: 'Este archivo no se puede mostrar como texto. Ábrelo o guárdalo',
  fileIncomplete: 'Solo llegó una parte del archivo. Inténtalo de nuevo',
  attachmentUnavailable: 'Uno de los archivos ya no está en el servidor y hay que volver a subirlo',
  linkExpired: 'Este enlace ha caducado. Vuelve a abrir el archivo desde Quadside',
  rangeNotSatisfiable: 'Ese intervalo está fuera del archivo',
};
