import { phone } from '../../../test/doubles';
import { calendar } from './calendar/calendar';
import { lifecycle, withSystemDialog } from './lifecycle';
import { photos } from './photos/photos';

const { appState } = phone;

function watch() {
  const seen = [];
  return { seen, stop: lifecycle.onChange(presence => seen.push(presence)) };
}

test('reports leaving and returning once each, and not the launch', () => {
  const { seen, stop } = watch();
  appState.report('active');
  appState.leave();
  appState.comeBack();
  stop();
  appState.leave();

  expect(seen).toEqual(['background', 'foreground']);
});

test('a listener added while the user is away hears them return', () => {
  appState.leave();
  const { seen } = watch();
  appState.comeBack();

  expect(seen).toEqual(['foreground']);
});

test("the system's dialogs are not leaving, for any listener", async () => {
  const watchers = [watch(), watch()];
  await photos.requestAccess();
  await photos.chooseMore();
  await photos.deleteAssets([phone.photoRoll.add()]);
  await calendar.requestAccess();

  expect(phone.photoRoll.prompts).toEqual(['access', 'chooseMore', 'delete']);
  expect(watchers.flatMap(({ seen }) => seen)).toEqual([]);
});

test('leaving counts after a request that showed no dialog', async () => {
  const { seen } = watch();
  phone.photoRoll.access = 'full';
  await photos.requestAccess();
  appState.leave();

  expect(seen).toEqual(['background']);
});

test('leaving counts after a dialog whose request never settled', async () => {
  const { seen } = watch();
  void withSystemDialog(() => new Promise(() => {}));
  await appState.showDialog();
  appState.leave();

  expect(seen).toEqual(['background']);
});

test('leaving counts in a run that began after such a dialog', async () => {
  void withSystemDialog(() => new Promise(() => {}));
  await appState.showDialog();
  const { seen } = watch();
  appState.leave();

  expect(seen).toEqual(['background']);
});
