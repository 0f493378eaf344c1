import type { ErrorCode } from './types';

export const ukrainianErrors: Record<ErrorCode, string> = {
  // Any request
  required: 'Це поле обов’язкове',
  invalidValue: 'Недійсне значення',
  invalidCharacters: 'Є символи, які неможливо зберегти',
  invalidTimestamp: 'Укажіть дійсні дату й час із часовим поясом, наприклад 2027-03-29T16:00:00Z',
  invalidChoice: 'Виберіть одне з: {{choices}}',
  invalidCursor: 'Список змінився. Оновіть його і спробуйте ще раз',
  integerOutOfRange: 'Введіть ціле число від {{min, number}} до {{max, number}}',
  tooShort: 'Введіть не менше {{min, number}} символів',
  tooLong: 'Введіть не більше {{max, number}} символів',
  tooManyAttachments: 'Прикріпіть не більше {{max}} файлів',
  malformedRequest: 'Сервер не зміг прочитати запит',
  requestTooLarge: 'Забагато даних для одного надсилання',
  unauthenticated: 'Увійдіть, щоб продовжити',
  forbidden: 'У вас немає дозволу на цю дію',
  notFound: 'Недоступно. Можливо, це видалено',
  serviceUnavailable: 'Сервер зайнятий. Спробуйте трохи згодом',
  internalError: 'На сервері сталася помилка. Спробуйте ще раз',

  // Rate limits and quotas
  tooManyAttempts: 'Забагато невдалих спроб. Спробуйте {{minutes, relativetime(minute)}}',
  tooManyMails:
    'Замовлено забагато листів. Перевірте вхідні та папку «Спам» або спробуйте {{minutes, relativetime(minute)}}',
  tooManyRequests: 'Забагато дій поспіль. Зачекайте хвилину і спробуйте ще раз',
  tooManyUploads: 'Одночасно завантажується забагато файлів. Спробуйте трохи згодом',
  tooManyConnections:
    'Quadside відкрито в надто багатьох місцях. Закрийте кілька вкладок і спробуйте ще раз',
  storageQuotaExceeded:
    'Цей файл не вміщується у ваші {{quotaMegabytes, number}} МБ сховища. Видаліть дописи чи повідомлення з непотрібними файлами і спробуйте ще раз',

  // Accounts
  invalidEmail: 'Введіть адресу на зразок name@university.edu',
  emailDomainNotAllowed: 'Використайте пошту свого закладу ({{domains}})',
  lecturerDomainNotAllowed:
    'Використайте службову пошту ({{domains}}) або зареєструйтеся як студент',
  incorrectCredentials: 'Неправильна пошта або пароль',
  accountSuspended: 'Цей акаунт призупинено. Зверніться до ІТ-служби закладу',
  incorrectPassword: 'Це не ваш поточний пароль',
  avatarRequiresImage: 'Виберіть зображення JPEG, PNG або WebP',
  deletionKeywordRequired: 'Введіть {{keyword}} великими латинськими літерами',
  tooManySuccessors: 'За раз можна вибрати нових власників щонайбільше для {{max}} форумів',
  malformedCode: 'Введіть {{length}}-значний код із листа',
  incorrectCode: 'Код неправильний. Перевірте найновіший лист',
  expiredCode: 'Термін дії коду минув. Виберіть «Надіслати ще раз», щоб отримати новий',
  tooManyCodeAttempts:
    'Забагато неправильних кодів. Виберіть «Надіслати ще раз», щоб отримати новий',
  unknownTicket: 'Цей запит застарів або вже підтверджений. Увійдіть або почніть знову',
  invalidServerAddress: 'Введіть адресу на зразок quadside.university.edu',

  // Forums
  classRequiresLecturer: 'Створити курс може лише викладач',
  courseCodeRequiresClass: 'Шифр може мати лише курс',
  publicClassRequiresTeacher: 'Зробити курс відкритим може лише власник, який його викладає',
  classArchived: 'Цей курс в архіві, тож змінити його чи приєднатися не можна',
  archiveRequiresTeacher: 'Архівувати чи відновити можна лише курс, і це робить його викладач',
  joinCodeLength: 'Код доступу складається з {{length}} літер і цифр',
  joinCodeCharacters: 'Код доступу містить лише латинські літери й цифри, крім 0, O, 1, I та L',
  joinCodeUnknown: 'Курсу чи форуму з таким кодом немає. Перевірте його або попросіть чинний',
  joinTargetRequired: 'Укажіть або код доступу, або форум',
  membershipRequired: 'Це бачать лише учасники',
  requestPending: 'Запит на розгляді',
  membershipEnded: 'Ця особа вийшла або відкликала свій запит',
  approvalRequired: 'Спершу схваліть запит цієї особи',
  requestAlreadyApproved: 'Цей запит уже схвалено',
  teacherRequiresLecturer: 'Співвикладачем може бути лише викладач',
  lastMemberRemaining: 'Усі інші щойно вийшли, тож із вашим виходом усе буде видалено',
  successorUnavailable: 'Цієї особи вже немає в «{{forumName}}». Виберіть іншого власника',

  // Rosters
  rosterFull: 'У списку групи може бути не більше {{max}} осіб',
  invitationEnded: 'Це запрошення вже не діє',

  // Posts
  postEmpty: 'Напишіть щось або прикріпіть файл',
  mediaEmpty: 'Прикріпіть принаймні одне фото чи файл',
  tooManyFormulas: 'Використайте не більше {{max}} формул',
  postRemoved: 'Допис видалено',
  postKindNotAllowed: 'Ви не можете створити тут допис такого типу',
  wrongPostKind: 'Це не стосується дописів такого типу',

  // Moderation
  tooManyPins: 'Закріпити можна до {{max}} дописів. Спершу відкріпіть один',
  commentsLocked: 'Коментарі закрито',
  tooManyMentions: 'Використайте не більше {{max}} згадок',
  mentionNotMember: '@{{name}} не є тут учасником. Приберіть згадку',

  // Questions
  anonymityOff: 'Анонімні дописи тут вимкнено',
  pictureNotAnonymous:
    'З файлу {{fileName}} неможливо вилучити дані камери. Прикріпіть натомість знімок екрана або менший JPEG',
  notQuestion: 'Це стосується лише запитань',
  ownContentMark: 'Не можна позначати те, що ви написали самі',

  // Events
  endNotAfterStart: 'Кінець має бути пізніше за початок',
  eventEnded: 'Ця подія завершилася',

  // Surveys
  tooFewOptions: 'Додайте не менше {{min}} варіантів',
  tooManyOptions: 'В опитуванні може бути не більше {{max}} варіантів',
  duplicateOption: 'Варіанти мають відрізнятися',
  closeTimeInPast: 'Виберіть час у майбутньому',
  surveyFrozen: 'Хтось уже проголосував, тому варіанти змінити не можна',
  surveyClosed: 'Опитування закрито',
  voteEmpty: 'Виберіть варіант',
  singleChoiceOnly: 'Виберіть лише один варіант',
  unknownOption: 'Цього варіанта вже немає в опитуванні. Виберіть знову',

  // Assignments
  dueTimeInPast: 'Виберіть час у майбутньому',
  maxScoreBelowGivenScore: 'Уже виставлено оцінку {{score}}, тому найвищий бал не може бути меншим',
  reopeningNotConfirmed:
    'Це дозволить здати роботу студентам, які бачили роботи одногрупників. Підтвердьте, щоб продовжити',
  gradersOnly: 'Це можуть лише викладачі, які керують цим завданням',
  gradersDoNotHandIn: 'Ви керуєте цим завданням, тож не можете здати роботу',
  assignmentEnded: 'Це завдання завершено',
  assignmentRemoved: 'Це завдання видалено',
  availableAfterDeadline: 'Доступно, коли мине термін',
  answerEmpty: 'Напишіть відповідь або прикріпіть файл',
  answerNotHandedIn: 'Ви не здали роботу',
  scoreNotInteger: 'Оцінка має бути цілим числом, лише цифрами',
  scoreOutOfRange: 'Оцінка має бути від 0 до {{max}}',
  staleRevision: 'Відколи ви відкрили цю роботу, її оцінили або перездали',

  // Extensions
  extensionNotAfterDeadline: 'Виберіть час, пізніший за термін для всіх',
  requestNotAfterDeadline: 'Виберіть час, пізніший за ваш поточний термін',
  extensionStudentNotFound: 'Ця особа не є студентом цього курсу',
  extensionRequestNotPending: 'На цей запит уже відповіли',

  // Sealed answers
  invalidSha256: 'Контрольна сума SHA-256 має 64 шістнадцяткові цифри',
  sealSuperseded: 'Відтоді ви надіслали новішу версію роботи',
  sealMismatch: 'Це не ті текст і файли, з якими ви зафіксували час',

  // Files
  fileRequired: 'Надішліть рівно один файл у полі multipart «file»',
  fileTooLarge: 'Найбільший розмір файлу — {{maxMegabytes}} МБ',
  fileIsExecutable: 'Програми та інсталятори прикріплювати не можна',
  fileIsNotText: 'Цей файл не можна показати як текст. Відкрийте або збережіть його',
  fileIncomplete: 'Надійшла лише частина файлу. Спробуйте ще раз',
  attachmentUnavailable: 'Одного з файлів уже немає на сервері, його треба завантажити знову',
  linkExpired: 'Термін дії посилання минув. Відкрийте файл із Quadside ще раз',
  rangeNotSatisfiable: 'Цей діапазон виходить за межі файлу',

  // Roster and gradebook files
  sheetRequired: 'Виберіть щось одне: файл або вставлені адреси',
  sheetEmpty: 'Тут нікого немає. У книзі Excel список має бути на першому аркуші',
  sheetUnreadable: 'Файл пошкоджено, або його формат не підтримується. Збережіть його як CSV UTF-8',
  sheetLegacyFormat:
    'Це застарілий або захищений паролем файл Office. Відкрийте його і збережіть як CSV',
  sheetUnmatchedQuote: 'У рядку {{rowNumber}} є зайві лапки. Приберіть їх і спробуйте ще раз',
  sheetTooManyRows: 'У списку може бути не більше {{max, number}} рядків. Розділіть його на кілька',
  sheetTooLarge: 'На цьому аркуші забагато клітинок. Залиште лише потрібні рядки й стовпці',
  sheetColumnMissing: 'У файлі немає такого стовпця',
  invalidLoginDomain: 'Введіть частину після @, наприклад uni.example',
  rosterEmailMissing: 'Немає адреси пошти',
  rosterEmailInvalid: 'Це не адреса електронної пошти',
  rosterDomainMissing: 'Це логін без домену. Введіть домен свого закладу',
  rosterDomainNotAllowed: 'Реєструватися можна лише з поштою закладу ({{domains}})',
  rosterDuplicate: 'Уже є в рядку {{rowNumber}}',
  rosterStudentIdConflict: 'У рядку {{rowNumber}} цей студентський номер указано для іншої адреси',
  rosterStudentIdInvalid: 'Студентський номер може мати не більше {{max}} символів',
  rosterStudentIdRounded:
    'Таблиця скоротила цей студентський номер до {{studentId}}. Задайте для стовпця текстовий формат',
  campusGradebookIsWorkbook:
    'Книгу Excel заповнити не можна. Експортуйте журнал як CSV або текст із табуляцією (у Moodle — як звичайний текстовий файл)',
  campusGradebookUnrecognized:
    'Немає стовпця із заголовком пошти, логіна чи студентського номера. Лише за іменами зіставлення не виконується',
  campusGradebookEncoding:
    'У файлі змішано кодування, тому збереження змінило б його. Експортуйте його ще раз',
  pairsRequired: 'Виберіть стовпець принаймні для одного завдання',
  pairedColumnRepeated: 'Кожен стовпець може відповідати лише одному завданню',
  pairedColumnUnavailable: 'Цього стовпця немає, або він не призначений для оцінок',
  pairedAssignmentUnavailable: 'Одне з цих завдань не належить до цього курсу',

  // Messages
  messageEmpty: 'Напишіть повідомлення або прикріпіть файл',
  noSharedForum: 'Писати можна лише тим, з ким ви маєте спільний форум',
  noLongerShareForum: 'У вас більше немає спільного форуму',
  conversationWithSelf: 'Виберіть когось, крім себе',

  // Blocks and reports
  blockingSelf: 'Не можна заблокувати себе',
  recipientBlocked: 'Розблокуйте цю особу, щоб написати їй',
  messagesNotAccepted: 'Ця особа не приймає ваших повідомлень',
  reportingOwnContent: 'Не можна скаржитися на те, що ви написали самі',
  reportReasonRequired: 'Виберіть причину',
  reportNoteRequired: 'Опишіть, що не так',
  messageDeleted: 'Це повідомлення видалено',

  // Notifications
  invalidTimeZone: 'Укажіть назву часового поясу, наприклад Europe/Kyiv',
  invalidUnsubscribeLink: 'Це посилання недійсне. Вимкніть листи у своєму профілі Quadside',
};
