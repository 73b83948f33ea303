import { runJob, scaleProgress } from './job';

function* createJob() {
  yield 0;
  yield 0.5;
  return 'result';
}

test('returns the result of a job', () => {
  expect(runJob(scaleProgress(createJob(), 0, 1))).toBe('result');
});

test('maps the progress of a job into a subrange', () => {
  expect([...scaleProgress(createJob(), 0.5, 1)]).toEqual([0.5, 0.75]);
});
