import { CancellationError, runTask } from './task';

// Each reading of the clock ends a time slice.
beforeEach(() => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
});
afterEach(() => jest.restoreAllMocks());

function* createTask() {
  yield 0.25;
  yield;
  yield 0.75;
  return 'result';
}

it('reports the latest progress at each pause', async () => {
  const onProgress = jest.fn();

  expect(await runTask(createTask(), { onProgress })).toBe('result');
  expect(onProgress.mock.calls).toEqual([[0.25], [0.25], [0.75]]);
});

it('stops at the next pause after it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    runTask(createTask(), { signal: controller.signal, onProgress }),
  ).rejects.toBeInstanceOf(CancellationError);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
