import { summaryObstacle } from '@/domain/summary';
import { createFakeDevice } from '../../test/fake-device';
import { launch, launchWithTasks } from '../../test/launch';

const TEXT = 'Exactly twenty chars';

async function withSummarizer(answer, text = TEXT) {
  const summarize = jest.fn(answer);
  const device = { ...createFakeDevice(), summarizer: { summarize } };
  const { app, tasks } = await launchWithTasks([text], device);
  app.settings.update({ summariesEnabled: true });
  return { device, app, summarize, task: tasks[0], id: tasks[0].id };
}

afterEach(() => jest.useRealTimers());

test('only the text is sent, once, and the answer is cut to 280 characters', async () => {
  const { app, id, summarize } = await withSummarizer(async () => 's'.repeat(300));
  await Promise.all([app.summaries.summarize(id), app.summaries.summarize(id)]);
  expect(summarize.mock.calls).toEqual([[TEXT]]);
  expect(app.tasks.get(id)).toMatchObject({ summary: 's'.repeat(280), summaryState: 'done' });
});

test.each([
  ['summaries are off', TEXT, false],
  ['the text is too short', TEXT.slice(1), true],
])('nothing is sent when %s', async (_when, text, summariesEnabled) => {
  const { app, id, summarize } = await withSummarizer(async () => 'Summary', text);
  app.settings.update({ summariesEnabled });
  await app.summaries.summarize(id);
  expect(summarize).not.toHaveBeenCalled();
});

test('a build with no summary service says so', () => {
  expect(summaryObstacle({ ocrText: TEXT }, { isAvailable: false, isEnabled: true })).toBe(
    'Not available in this version',
  );
});

test('after 10 seconds it has failed, and the task is otherwise intact', async () => {
  const { app, id, task } = await withSummarizer(() => new Promise(() => {}));
  jest.useFakeTimers();
  void app.summaries.summarize(id);
  await jest.advanceTimersByTimeAsync(9999);
  expect(app.tasks.get(id).summaryState).toBe('pending');
  await jest.advanceTimersByTimeAsync(1);
  expect(app.tasks.get(id)).toEqual({ ...task, summaryState: 'failed' });
});

test('a restart while pending offers Retry, and a late answer for a deleted task is dropped', async () => {
  let answer;
  const { device, app, id, summarize } = await withSummarizer(
    () => new Promise(resolve => (answer = resolve)),
  );
  const request = app.summaries.summarize(id);
  await app.disk.flush();
  expect((await launch(device)).tasks.get(id).summaryState).toBe('failed');
  expect(summarize).toHaveBeenCalledTimes(1);

  await app.taskRemoval.remove(id);
  answer('Too late');
  await request;
  expect(app.tasks.get(id)).toBeUndefined();
});
