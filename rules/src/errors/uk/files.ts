export const fileErrors = {
  fileRequired: 'Надішліть рівно один файл у полі multipart «file»',
  fileTooLarge: 'Найбільший розмір файлу — {{maxMegabytes}} МБ',
  fileIsExecutable: 'Програми та інсталятори прикріплювати не можна',
  fileIsNotText: 'Цей файл не можна показати як текст. Відкрийте або збережіть його',
  fileIncomplete: 'Надійшла лише частина файлу. Спробуйте ще раз',
  attachmentUnavailable: 'Одного з файлів уже немає на сервері, його треба завантажити знову',
  linkExpired: 'Термін дії посилання минув. Відкрийте файл із Quadside ще раз',
  rangeNotSatisfiable: 'Цей діапазон виходить за межі файлу',
};
