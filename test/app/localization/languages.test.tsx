import { screen } from '@testing-library/react-native';
import { applyLanguage, resolveLanguage } from '../../../src/localization/applyLanguage';
import { createI18n } from '../../../src/localization/createI18n';
import { refreshNotifications } from '../../../src/store/notifications/refreshNotifications';
import { createDateFormatters } from '../../../src/utils/dateFormatters';
import { formatFileSize } from '../../../src/utils/formatFileSize';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildUpcomingEvent, createNotifyingServices, setAgenda } from '../notifications/support';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

async function createTranslator(language) {
  const i18n = createI18n();
  await applyLanguage(i18n, language);
  return i18n.t;
}

async function chooseSpanishInProfile(services = createFakeServices()) {
  services.server.setResponse('PUT /me/language', { status: 204 });
  await renderApp({ services, user: STUDENT, path: 'profile' });
  await pressControl(/^Language/);
  await pressControl('Español', 'radio');
  return services;
}

describe('the device’s language', () => {
  test.each([
    [['es-MX'], 'es'],
    [['de-DE', 'uk', 'en'], 'uk'],
    [['de-DE'], 'en'],
  ])('%j resolves to %s', (locales, expectedLanguage) => {
    expect(resolveLanguage('system', locales)).toBe(expectedLanguage);
  });

  test('applies at launch', async () => {
    await renderApp({
      services: { ...createFakeServices(), getPreferredLocales: () => ['uk-UA'] },
    });
    expect(screen.getByRole('button', { name: 'Увійти' })).toBeOnTheScreen();
  });
});

describe('a chosen language', () => {
  test('applies before sign-in and survives a restart', async () => {
    const services = await renderApp();
    await pressControl('Language: English');
    await pressControl('Українська', 'radio');
    screen.unmount();
    await renderApp({ services });
    expect(screen.getByRole('button', { name: 'Увійти' })).toBeOnTheScreen();
  });

  test('is reported to the server', async () => {
    const { server } = await chooseSpanishInProfile();
    expect(server.getRequests('PUT /me/language').map(({ body }) => body)).toEqual([
      { language: 'en' },
      { language: 'es' },
    ]);
  });

  test('reconnects the socket', async () => {
    const services = createFakeServices();
    const connect = jest.spyOn(services.socketClient, 'connect');
    await chooseSpanishInProfile(services);
    expect(connect.mock.lastCall[0].language).toBe('es');
  });

  test('rewords scheduled reminders', async () => {
    const services = createNotifyingServices();
    setAgenda(services, [buildUpcomingEvent(5)]);
    await chooseSpanishInProfile(services);
    expect(services.notifier.device.reminders).toMatchObject([
      { body: expect.stringMatching(/^Empieza/) },
    ]);
  });

  test('applies to a background refresh', async () => {
    const services = await chooseSpanishInProfile(createNotifyingServices());
    screen.unmount();
    await refreshNotifications(services, createI18n());
    const { config } = services.server.getRequests('GET /notifications').at(-1);
    expect(config.headers['Accept-Language']).toBe('es');
  });
});

test.each([
  [1, '1 коментар'],
  [3, '3 коментарі'],
  [11, '11 коментарів'],
  [21, '21 коментар'],
])('a count of %i takes its Ukrainian plural', async (count, expectedText) => {
  const t = await createTranslator('uk');
  expect(t('posts:comment.count', { count })).toBe(expectedText);
});

test.each([
  ['es', 'viernes, 15 de enero'],
  ['uk', 'п’ятниця, 15 січня'],
])('a date follows the language %s', async (language, expectedText) => {
  const date = new Date(2027, 0, 15);
  const formatters = createDateFormatters(await createTranslator(language), language, date);
  expect(formatters.formatLongDay(date)).toBe(expectedText);
});

test('a number follows the language', async () => {
  expect(formatFileSize(1.5 * 1024 ** 2, await createTranslator('uk'))).toBe('1,5 МБ');
});
