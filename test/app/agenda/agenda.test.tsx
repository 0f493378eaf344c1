import { DAY_MS } from '@quadside/rules/common/durations';
import { screen } from '@testing-library/react-native';
import { getAgendaPeriod } from '../../../src/components/agenda/agendaItems';
import { buildUpcomingEvent, createNotifyingServices, setAgenda } from '../notifications/support';
import { emitEvent } from '../support/emitEvent';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

function buildDeadline(hourCount: number, overrides = {}) {
  const fields = { kind: 'assignment', title: 'Problem set 4', location: '', state: 'toDo' };
  return { ...buildUpcomingEvent(hourCount), ...fields, ...overrides };
}

async function launchWithAgenda(items: unknown[], path?: string) {
  const services = createNotifyingServices();
  setAgenda(services, items);
  await renderApp({ services, user: STUDENT, path });
  await advanceTime();
  return services;
}

test.each([
  ['2027-01-12T23:59', 'earlier'],
  ['2027-01-13T23:59', 'today'],
  ['2027-01-14T00:00', 'tomorrow'],
  ['2027-01-17T23:59', 'thisWeek'],
  ['2027-01-18T00:00', 'nextWeek'],
  ['2027-01-25T00:00', 'later'],
])('on Wednesday 13 January, %s is in the period "%s"', (startsAt, expectedPeriod) => {
  expect(getAgendaPeriod({ startsAt }, new Date('2027-01-13T09:00'))).toBe(expectedPeriod);
});

test('Home skips a deadline that is already met', async () => {
  await launchWithAgenda([
    buildDeadline(5, { title: 'Lab report 2', state: 'handedIn' }),
    buildDeadline(50),
  ]);
  expect(screen.getByText('Next: Problem set 4')).toBeOnTheScreen();
  expect(screen.getByText('Algorithms · due in 2 days')).toBeOnTheScreen();
});

test('an empty agenda says what will appear', async () => {
  await launchWithAgenda([], 'agenda');
  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

test('the agenda is shown after an offline launch', async () => {
  const services = await launchWithAgenda([buildDeadline(50)]);
  await advanceTime(10_000);
  screen.unmount();
  services.server.setOffline(true);
  await renderApp({ services, path: 'agenda' });
  expect(await screen.findByText('Problem set 4')).toBeOnTheScreen();
});

test('an unmet deadline has a reminder a day before', async () => {
  const deadline = buildDeadline(50);
  const { notifier } = await launchWithAgenda([deadline]);
  expect(notifier.device.reminders).toMatchObject([
    { title: 'Problem set 4', triggerAtMs: Date.parse(deadline.startsAt) - DAY_MS },
  ]);
});

test('a grader has no deadline reminder', async () => {
  const { notifier } = await launchWithAgenda([buildDeadline(50, { state: null })]);
  expect(notifier.device.reminders).toEqual([]);
});

test('a hand-in on another device cancels the reminder', async () => {
  const deadline = buildDeadline(50);
  const services = await launchWithAgenda([deadline]);
  setAgenda(services, [{ ...deadline, state: 'handedIn' }]);
  await emitEvent(services, 'ownAnswer:changed', { postId: deadline.postId });
  expect(services.notifier.device.reminders).toEqual([]);
});
