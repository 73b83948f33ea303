import { runJobAsync } from './runJobAsync';

/** Each step takes 30 ms on the mocked clock. */
function* createJob() {
  const getTime = jest.spyOn(performance, 'now');
  for (const stepNumber of [1, 2, 3, 4]) {
    getTime.mockReturnValue(stepNumber * 30);
    yield stepNumber / 4;
  }
  return 'result';
}

beforeEach(() => {
  jest.spyOn(performance, 'now').mockReturnValue(0);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('resolves to the result of the job', async () => {
  const { signal } = new AbortController();

  expect(await runJobAsync(createJob(), { signal, onProgress: jest.fn() })).toBe('result');
});

test('reports progress once per time slice', async () => {
  const onProgress = jest.fn();

  await runJobAsync(createJob(), { signal: new AbortController().signal, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('resolves to null after an abort', async () => {
  const controller = new AbortController();

  const result = await runJobAsync(createJob(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toBeNull();
});
