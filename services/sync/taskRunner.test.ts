import { createTaskRunner } from './taskRunner';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('collapses requests made during a run into one more run', async () => {
  const task = jest.fn(async () => {});
  const runner = createTaskRunner(task);
  await Promise.all([runner.requestRun(), runner.requestRun(), runner.requestRun()]);
  expect(task).toHaveBeenCalledTimes(2);
});

test('doubles the retry delay up to a minute', async () => {
  const startSeconds: number[] = [];
  const runner = createTaskRunner(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error('failed');
  });
  await runner.requestRun();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('stops retrying after a success', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(undefined);
  await createTaskRunner(task).requestRun();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(task).toHaveBeenCalledTimes(2);
});

test('runs nothing after stop', async () => {
  const task = jest.fn().mockRejectedValue(new Error('failed'));
  const runner = createTaskRunner(task);
  await runner.requestRun();
  await runner.stop();
  await runner.requestRun();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(task).toHaveBeenCalledTimes(1);
});
