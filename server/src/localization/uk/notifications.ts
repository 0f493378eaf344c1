export const notifications = {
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
    eventMoved: { title: 'Час події «{{title}}» змінено', body: '{{time}}' },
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
};
