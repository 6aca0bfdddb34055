import { createFakeDevice } from '../../test/fake-device';
import { launch, launchWithTasks, settle } from '../../test/launch';

function holdRecognizer(device) {
  const answers = [];
  const spy = jest
    .spyOn(device.recognizer, 'recognize')
    .mockImplementation(() => new Promise((resolve, reject) => answers.push({ resolve, reject })));
  return { answers, release: () => spy.mockRestore() };
}

async function withPendingTask() {
  const device = createFakeDevice();
  const held = holdRecognizer(device);
  const { app, tasks } = await launchWithTasks(['Invoice due 12 May'], device);
  expect(tasks[0].ocrState).toBe('pending');

  async function answer(result) {
    const { resolve, reject } = held.answers.shift();
    (result instanceof Error ? reject : resolve)(result);
    await settle();
    return app.tasks.get(tasks[0].id);
  }
  return { ...held, device, app, id: tasks[0].id, answer };
}

const FALLBACK = 'Screenshot task 4 May 2027';

test.each([
  [['Gate 14', 'Seat 3A'], { ocrState: 'done', ocrText: 'Gate 14\nSeat 3A', title: 'Gate 14' }],
  [['x'.repeat(12_000)], { ocrText: 'x'.repeat(10_000), title: 'x'.repeat(60) }],
  [[], { ocrState: 'empty', ocrText: null, title: FALLBACK }],
  [new Error('err'), { ocrState: 'failed', ocrText: null, title: FALLBACK }],
])('recognition settles the text and the title (%#)', async (result, expected) => {
  const { answer } = await withPendingTask();
  expect(await answer(result)).toMatchObject(expected);
});

test('a title that the user typed meanwhile stays', async () => {
  const { app, id, answer } = await withPendingTask();
  app.tasks.update(id, { title: 'Mine', titleEdited: true });
  expect(await answer(['Gate 14'])).toMatchObject({ title: 'Mine', ocrText: 'Gate 14' });
});

test.each([[[]], [new Error('err')]])('a re-run that gives %p keeps the old text', async result => {
  const { app, id, answer } = await withPendingTask();
  await answer(['Gate 14']);
  app.recognition.recognize(id);
  await settle();
  expect(await answer(result)).toMatchObject({ ocrState: 'failed', ocrText: 'Gate 14' });
});

test('a late answer does not bring a deleted task back', async () => {
  const { app, id, answer } = await withPendingTask();
  await app.taskRemoval.remove(id);
  expect(await answer(['Gate 14'])).toBeUndefined();
});

test('a restart takes up what was pending', async () => {
  const { device, app, id, release } = await withPendingTask();
  await app.stop();
  release();
  expect((await launch(device)).tasks.get(id).title).toBe('Invoice due 12 May');
});

test('one slice is read at a time', async () => {
  const device = createFakeDevice();
  const { answers } = holdRecognizer(device);
  await launchWithTasks(3, device);
  expect(answers).toHaveLength(1);
});
