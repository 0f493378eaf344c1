export const sheetErrors = {
  sheetRequired: 'Elige un archivo o pega direcciones, pero no ambas cosas',
  sheetEmpty: 'Aquí no figura nadie. En un libro de Excel, la lista debe estar en la primera hoja',
  sheetUnreadable:
    'Este archivo está dañado o tiene un formato que no se puede leer. Vuelve a guardarlo como CSV',
  sheetLegacyFormat:
    'Es un archivo de Office antiguo o protegido con contraseña. Ábrelo y guárdalo como CSV',
  sheetUnmatchedQuote:
    'La fila {{rowNumber}} tiene unas comillas sueltas. Quítalas e inténtalo de nuevo',
  sheetTooManyRows: 'Una lista puede tener {{max, number}} filas como máximo. Divídela en varias',
  sheetTooLarge: 'Esta hoja tiene demasiadas celdas. Deja solo las filas y columnas que necesites',
  sheetColumnMissing: 'El archivo no tiene esa columna',
  invalidLoginDomain: 'Escribe lo que va después de la @, como uni.example',
  rosterEmailMissing: 'Falta el correo',
  rosterEmailInvalid: 'No es una dirección de correo',
  rosterDomainMissing: 'Es un usuario sin dominio. Escribe el dominio de tu campus',
  rosterDomainNotAllowed: 'Solo pueden registrarse direcciones del campus ({{domains}})',
  rosterDuplicate: 'Ya figura en la fila {{rowNumber}}',
  rosterStudentIdConflict: 'La fila {{rowNumber}} da el mismo número de matrícula a otra dirección',
  rosterStudentIdInvalid: 'Un número de matrícula puede tener {{max}} caracteres como máximo',
  rosterStudentIdRounded:
    'La hoja de cálculo acortó este número de matrícula a {{studentId}}. Da formato de texto a la columna',
  campusGradebookIsWorkbook:
    'No se puede rellenar un libro de Excel. Exporta las calificaciones como CSV o texto separado por tabulaciones (en Moodle, como archivo de texto plano)',
  campusGradebookUnrecognized:
    'Ninguna columna tiene un encabezado de correo, usuario o número de matrícula. Nunca se empareja solo por el nombre',
  campusGradebookEncoding:
    'Este archivo mezcla codificaciones de texto y se alteraría al guardarlo. Vuelve a exportarlo',
  pairsRequired: 'Elige una columna para al menos una tarea',
  pairedColumnRepeated: 'Cada columna solo admite una tarea',
  pairedColumnUnavailable: 'Esa columna no existe o no admite notas',
  pairedAssignmentUnavailable: 'Una de estas tareas no es de esta clase',
};
