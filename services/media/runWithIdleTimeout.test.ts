import { runWithIdleTimeout } from './runWithIdleTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startRequest() {
  const sendRequest = jest.fn(() => new Promise(() => {}));
  void runWithIdleTimeout(sendRequest);
  return sendRequest.mock.lastCall[0];
}

test("disables the client's total timeout", () => {
  expect(startRequest().timeout).toBe(0);
});

test.each(['onUploadProgress', 'onDownloadProgress'])(
  'runs for minutes while %s fires',
  (callback) => {
    const config = startRequest();

    for (let step = 1; step < 10; step += 1) {
      jest.advanceTimersByTime(20_000);
      config[callback]({ progress: step / 10 });
    }

    expect(config.signal.aborted).toBe(false);
  },
);

test('aborts after 30 s without progress', () => {
  const config = startRequest();
  config.onUploadProgress({ progress: 0.5 });

  jest.advanceTimersByTime(30_000);

  expect(config.signal.aborted).toBe(true);
});

test('gives the socket buffer 2 minutes to drain after the last byte', () => {
  const config = startRequest();
  config.onUploadProgress({ progress: 1 });

  jest.advanceTimersByTime(119_000);
  expect(config.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(config.signal.aborted).toBe(true);
});

test('leaves no timer behind when progress follows the response', async () => {
  const config = await runWithIdleTimeout(async (requestConfig) => requestConfig);

  config.onDownloadProgress({ progress: 1 });

  expect(jest.getTimerCount()).toBe(0);
});
