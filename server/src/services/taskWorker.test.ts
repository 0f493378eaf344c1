import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from './logger';
import { createTaskWorker, TaskLimitError } from './taskWorker';

const ECHO_SCRIPT = `
  import { parentPort, resourceLimits } from 'node:worker_threads';
  parentPort.on('message', (input) => {
    const arrays = [];
    while (input === 'allocate') arrays.push(new Array(100_000).fill(0));
    if (input === 'limits') parentPort.postMessage(JSON.stringify(resourceLimits));
    else if (input !== 'ignore') parentPort.postMessage(input);
  });
  parentPort.postMessage('ready');`;

function createEchoWorker(taskTimeoutMs = 60_000) {
  const scriptUrl = new URL(`data:text/javascript,${encodeURIComponent(ECHO_SCRIPT)}`);
  const options = { scriptUrl, heapMegabytes: 32, taskTimeoutMs };
  const worker = createTaskWorker<string, string>(options, createLogger('silent'));
  onTestFinished(worker.stop);
  return worker;
}

test('concurrent tasks each get their own result', async () => {
  const { runTask } = createEchoWorker();
  expect(await Promise.all([runTask('a'), runTask('b')])).toEqual(['a', 'b']);
});

test('a task past the timeout is rejected', async () => {
  await expect(createEchoWorker(10).runTask('ignore')).rejects.toThrow(TaskLimitError);
});

test('a task past the heap limit is rejected, and the next one runs', async () => {
  const { runTask } = createEchoWorker();
  await expect(runTask('allocate')).rejects.toThrow(TaskLimitError);
  expect(await runTask('a')).toBe('a');
});

test('a semi-space is smaller than the 16 MB that Node adds at the heap limit', async () => {
  const { maxYoungGenerationSizeMb } = JSON.parse(await createEchoWorker().runTask('limits'));
  expect(maxYoungGenerationSizeMb / 3).toBeLessThan(16);
});
