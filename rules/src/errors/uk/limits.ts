export const limitErrors = {
  tooManyAttempts: 'Забагато невдалих спроб. Спробуйте {{minutes, relativetime(minute)}}',
  tooManyMails:
    'Замовлено забагато листів. Перевірте вхідні та папку «Спам» або спробуйте {{minutes, relativetime(minute)}}',
  tooManyRequests: 'Забагато дій поспіль. Зачекайте хвилину і спробуйте ще раз',
  tooManyUploads: 'Одночасно завантажується забагато файлів. Спробуйте трохи згодом',
  tooManyConnections:
    'Quadside відкрито в надто багатьох місцях. Закрийте кілька вкладок і спробуйте ще раз',
  storageQuotaExceeded:
    'Цей файл не вміщується у ваші {{quotaMegabytes, number}} МБ сховища. Видаліть дописи чи повідомлення з непотрібними файлами і спробуйте ще раз',
};
