export const ukrainianTexts = {
  accounts: {
    anonymousUser: 'Анонім',
    deletedUser: 'Видалений користувач',
    codeMail: {
      signUp: {
        subject: '{{code}} — ваш код Quadside',
        text: `Введіть цей код у Quadside, щоб завершити створення акаунта:

{{code}}

Він одноразовий і діє {{minutes}} хв. Нікому його не повідомляйте.

Якщо ви не реєструвалися, не зважайте на цей лист.`,
      },
      passwordReset: {
        subject: '{{code}} — ваш код для скидання пароля Quadside',
        text: `Введіть цей код у Quadside, щоб вибрати новий пароль:

{{code}}

Він одноразовий і діє {{minutes}} хв. Нікому його не повідомляйте.

Якщо ви його не замовляли, не зважайте на цей лист. Ваш пароль не змінився.`,
      },
    },
    noticeMail: {
      signUp: {
        subject: 'У вас уже є акаунт Quadside',
        text: `Хтось намагався зареєструватися у Quadside із цією адресою, але для неї вже є акаунт.

Якщо це були ви, увійдіть або виберіть «Забули пароль?» на екрані входу:

{{url}}

Якщо це були не ви, не зважайте на цей лист. Ваш акаунт не змінився.`,
      },
      passwordReset: {
        subject: 'Акаунта Quadside із цією адресою немає',
        text: `Хтось попросив скинути пароль Quadside для цієї адреси, але акаунта з нею немає.

Якщо це були ви, спробуйте адресу, з якою реєструвалися, або створіть акаунт:

{{url}}

Якщо це були не ви, не зважайте на цей лист.`,
      },
    },
  },

  admin: {
    testMail: {
      subject: 'Тестовий лист Quadside',
      text: 'Сервер Quadside за адресою {{publicUrl}} може надсилати листи на цю пошту.',
    },
  },

  agenda: {
    calendarName: 'Quadside',
    summaries: {
      assignment: 'Термін: {{title}} ({{forumName}})',
      event: '{{title}} ({{forumName}})',
      survey: 'Закриття опитування: {{title}} ({{forumName}})',
    },
    states: {
      toDo: 'Ви ще не здали роботу.',
      overdue: 'Ви ще можете здати роботу із запізненням.',
      handedIn: 'Ви здали роботу.',
      going: 'Ви йдете.',
      notGoing: 'Ви не йдете.',
      voted: 'Ви проголосували.',
    },
    extended: 'Цей термін ураховує ваше продовження.',
  },

  dataExport: {
    fileName: 'Мої дані Quadside',
    readme: `Ваші дані Quadside

Кожен файл .json містить записи одного типу й відкривається в текстовому редакторі або браузері.
Час із літерою Z у кінці вказано за UTC. У папці "files" — ваше фото й усе, що ви
прикріпили до дописів, робіт і повідомлень.

Не включено:
- Написане іншими, як-от надіслані вам повідомлення
- Ще не оприлюднені оцінки та оцінки, які ви виставили іншим
- Назви форумів, у яких вас уже немає, і заголовки чужих дописів у них
- Чернетки й ненадіслані повідомлення, які є лише на вашому пристрої
`,
  },

  gradebook: {
    title: 'Журнал оцінок',
    fileName: 'Журнал оцінок {{className}}',
    removedAssignment: 'Видалене завдання',
    columns: {
      name: 'Ім’я',
      email: 'Електронна пошта',
      studentId: 'Студентський номер',
      assignment: '{{title}} (макс. {{maxScore}})',
      total: 'Разом',
    },
    formerMember: '{{name}} (уже не на курсі)',
    answersFileName: 'Роботи {{title}}',
    answerTextFileName: 'Текст відповіді.txt',
  },

  grading: {
    reminderMail: {
      subject: 'Нагадування: здайте «{{title}}»',
      open: 'Ви ще не здали роботу до завдання «{{title}}» на курсі «{{forumName}}». Термін: {{deadline}}.\n\nЗдати можна тут: {{url}}',
      late: 'Ви ще не здали роботу до завдання «{{title}}» на курсі «{{forumName}}». Термін минув ({{deadline}}), але її ще можна здати із запізненням.\n\nЗдати можна тут: {{url}}',
    },
  },

  notifications: {
    authored: '{{name}}: {{text}}',
    activity: {
      joinRequest: { title: '{{name}} хоче приєднатися', body: '{{forumName}}' },
      joinApproved: { title: 'Ваш запит на приєднання схвалено', body: '{{forumName}}' },
      lecturerJoined: {
        title: 'Новий учасник з акаунтом викладача: {{name}}',
        body: 'Цю особу можна зробити співвикладачем курсу «{{forumName}}».',
      },
      report: { title: 'Надійшла нова скарга', body: '{{forumName}}' },
      extensionRequest: { title: '{{name}} просить більше часу', body: '{{title}}' },
      extensionGranted: { title: 'У вас новий термін для «{{title}}»', body: 'Термін: {{time}}' },
      extensionDeclined: {
        title: 'Ваш запит на додатковий час для «{{title}}» відхилено',
        body: 'Термін: {{time}}',
      },
      extensionEnded: {
        title: 'Ваше продовження для «{{title}}» завершилося',
        body: 'Термін: {{time}}',
      },
      newAssignment: { title: 'Нове завдання: {{title}}', body: 'Термін: {{time}}' },
      dueTimeMoved: { title: 'Термін завдання «{{title}}» змінено', body: 'Термін: {{time}}' },
      eventMoved: { title: 'Час або місце події «{{title}}» змінено', body: '{{time}}' },
      grade: { title: 'Вашу роботу оцінено', body: '{{title}}' },
      reply: { title: '{{name}} відповідає на «{{title}}»', body: '{{text}}' },
      mention: { title: '{{name}} згадує вас', body: '{{text}}' },
    },
    mail: {
      subject: '[{{forumName}}] {{title}}',
      digestSubject_one: '{{count}} пропущена новина у Quadside',
      digestSubject_few: '{{count}} пропущені новини у Quadside',
      digestSubject_many: '{{count}} пропущених новин у Quadside',
      digestSubject_other: '{{count}} пропущені новини у Quadside',
      messageTitle: 'Непрочитане повідомлення: {{name}}',
      more_one: 'І ще {{count}}: {{url}}',
      more_few: 'І ще {{count}}: {{url}}',
      more_many: 'І ще {{count}}: {{url}}',
      more_other: 'І ще {{count}}: {{url}}',
      footer:
        'Налаштувати сповіщення: {{profileUrl}}\nВідписатися від цих листів: {{unsubscribeUrl}}',
    },
    unsubscribe: {
      confirm: {
        title: 'Відписатися від листів Quadside?',
        text: 'Ви більше не отримуватимете щоденних підсумків і листів про нові завдання чи зміни часу. Квитанції, коди для входу й нагадування від викладачів надходитимуть і далі.',
      },
      done: {
        title: 'Ви відписалися',
        text: 'Дзвіночок у Quadside і далі показує те, що вас стосується. Листи можна знову ввімкнути у профілі.',
      },
      button: 'Відписатися',
      openProfile: 'Відкрити мій профіль',
    },
  },

  receipts: {
    subject: 'Квитанція про здачу роботи: {{title}}',
    removedTitle: 'видалене завдання',
    summary:
      'Вашу роботу здано: {{title}}, курс «{{forumName}}».\n\nОтримано: {{time}}\nВерсія: {{versionNumber}}',
    late: 'Вона надійшла після терміну й має позначку про запізнення.',
    file_one: '{{fileName}}\nРозмір: {{count, number}} байт\nSHA-256: {{sha256}}',
    file_few: '{{fileName}}\nРозмір: {{count, number}} байти\nSHA-256: {{sha256}}',
    file_many: '{{fileName}}\nРозмір: {{count, number}} байтів\nSHA-256: {{sha256}}',
    file_other: '{{fileName}}\nРозмір: {{count, number}} байти\nSHA-256: {{sha256}}',
    noFiles: 'Файлів у ній немає.',
    footer: 'Збережіть цей лист як квитанцію. Переглянути роботу можна тут: {{url}}',
  },

  roster: {
    invitationMail: {
      subject: 'Вас запрошено до «{{forumName}}» у Quadside',
      text: `Ви є у списку групи курсу «{{forumName}}», який викладає {{teacherName}}.

Щоб приєднатися, увійдіть у Quadside або створіть акаунт з адресою {{email}} і прийміть запрошення на Головній:

{{url}}

Якщо ви не проходите цей курс, не зважайте на цей лист. Без вашої згоди вас не додадуть.`,
    },
  },
};
