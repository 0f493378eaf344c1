import { defineTask } from 'expo-task-manager';
import { defineBackgroundTask } from '../../../src/services/device/backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failure' },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  ['resolves', () => Promise.resolve(), 'success'],
  ['rejects', () => Promise.reject(new Error('Network Error')), 'failure'],
])('a task that %s reports its result to the system', async (_outcome, runTask, expected) => {
  defineBackgroundTask(runTask);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await executeTask(undefined)).toBe(expected);
});
