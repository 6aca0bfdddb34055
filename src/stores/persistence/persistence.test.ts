import { createFakeDevice } from '../../../test/fake-device';
import { launch, launchWithTasks, settle } from '../../../test/launch';

const keyHolding = (device, id) =>
  [...device.storage.values].find(([key, text]) => key.includes('/tasks/') && text.includes(id))[0];
const keptAside = device =>
  [...device.storage.values].flatMap(([key, text]) => (key.includes('/damaged/') ? text : []));

test('an edit writes only the value that holds its task, and quick edits share a write', async () => {
  const { device, app, tasks } = await launchWithTasks(30);
  device.writes.log.length = 0;
  app.tasks.update(tasks[3].id, { note: 'a' });
  app.tasks.update(tasks[3].id, { note: 'ab' });
  await settle();

  expect(device.writes.log).toEqual([`set ${keyHolding(device, tasks[3].id)}`]);
  expect((await launch(device)).tasks.getState().inOrder).toEqual(app.tasks.getState().inOrder);
});

test('a launch that finds nothing new writes nothing', async () => {
  const { device } = await launchWithTasks(3);
  device.writes.log.length = 0;
  await launch(device);
  expect(device.writes.log).toEqual([]);
});

describe('a failed write is shown, and stored', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['by itself later', () => jest.advanceTimersByTime(3000)],
    ['when the app goes to the background', device => device.leaveApp()],
  ])('%s', async (_when, trigger) => {
    const { device, app, tasks } = await launchWithTasks(1);
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    device.writes.fails = () => true;
    app.tasks.update(tasks[0].id, { note: 'Pay by card' });
    await settle();
    expect(app.disk.health.getState().writeFailure).toBe('Your phone is out of storage space.');

    device.writes.fails = () => false;
    trigger(device);
    await settle();
    expect(app.disk.health.getState().writeFailure).toBeNull();
    expect(device.storage.values.get(keyHolding(device, tasks[0].id))).toContain('Pay by card');
  });
});

test('a damaged record costs only itself, and its text is kept aside', async () => {
  const { device, tasks } = await launchWithTasks(1);
  const key = keyHolding(device, tasks[0].id);
  const damaged = JSON.stringify([{ id: 'broken', title: 7 }, tasks[0], null]);
  device.storage.values.set(key, damaged);

  const app = await launch(device);
  expect(app.tasks.getState().inOrder).toEqual(tasks);
  expect(app.disk.health.getState().foundDamage).toBe(true);
  expect(keptAside(device)).toEqual(['[{"id":"broken","title":7},null]']);
  expect((await launch(device)).disk.health.getState().foundDamage).toBe(false);
});

test('a damaged value is not replaced until its copy is stored', async () => {
  const device = createFakeDevice();
  device.storage.values.set('tearoff/settings', '{"importDays":9');
  device.writes.fails = write => write.includes('/damaged/');
  const app = await launch(device);
  app.settings.update({ importDays: 7 });
  await settle();
  expect(device.storage.values.get('tearoff/settings')).toBe('{"importDays":9');

  device.writes.fails = () => false;
  await app.disk.flush();
  expect(keptAside(device)).toEqual(['{"importDays":9']);
  expect((await launch(device)).settings.getState().importDays).toBe(7);
});

test.each([
  ['nothing', () => {}, 'Original note'],
  ['an edit', (app, id) => app.taskEditing.setNote(id, 'Typed meanwhile'), 'Typed meanwhile'],
  ['a deletion', (app, id) => app.taskRemoval.remove(id), undefined],
])(
  'an unreadable value is never written over, and is merged with %s once it can be read',
  async (_, act, note) => {
    const { device, app: first, tasks } = await launchWithTasks(5);
    const { id } = tasks[0];
    first.taskEditing.setNote(id, 'Original note');
    await first.stop();
    const key = keyHolding(device, id);
    const original = device.storage.values.get(key);
    device.storage.unreadable.add(key);

    const second = await launch(device);
    expect(second.disk.health.getState().foundDamage).toBe(true);
    expect(second.tasks.getState().inOrder.length).toBe(5);
    await act(second, id);
    await second.stop();
    expect(device.storage.values.get(key)).toBe(original);
    expect((await launch(device)).disk.health.getState().foundDamage).toBe(false);

    device.storage.unreadable.clear();
    expect((await launch(device)).tasks.get(id)?.note).toBe(note);
    expect(keptAside(device)).toContain(original);
    expect(device.storage.values.has(`${key}+`)).toBe(false);
  },
);
