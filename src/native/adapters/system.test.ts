import { isIos, phone } from '../../../test/doubles';
import { links } from './links';
import { system } from './system';

const { shell } = phone;

test('opens settings and links, and rejects a link that no app takes', async () => {
  await system.openSettings();
  await system.openLink('https://example.com/pay');

  await expect(system.openLink('nothing://here')).rejects.toThrow('Could not open');
  expect(shell.opened).toEqual(['settings', 'https://example.com/pay']);
});

test('an address stays text in the link to the maps app', async () => {
  await system.openMap('5th & Main #2?z=1');

  const search = isIos ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
  expect(shell.opened).toEqual([`${search}5th%20%26%20Main%20%232%3Fz%3D1`]);
});

test('copies, shares and hides the splash screen', async () => {
  await system.copy('774120');
  await system.share('file:///a.zip', 'application/zip');
  system.hideSplash();

  expect(shell).toMatchObject({
    clipboard: '774120',
    shared: [{ uri: 'file:///a.zip', mimeType: 'application/zip' }],
    splashIsHidden: true,
  });
});

test("plays the platform's own haptics, and carries on when one fails", () => {
  shell.hapticsFail = true;
  system.haptic('tick');
  shell.hapticsFail = false;
  ['tick', 'press', 'success'].forEach(system.haptic);

  expect(shell.haptics).toEqual(
    isIos ? ['selection', 'medium', 'success'] : ['clock-tick', 'long-press', 'virtual-key'],
  );
});

test('gives the link that launched the app, and later ones until unsubscribed', async () => {
  expect(await links.initial()).toBeNull();
  shell.launchUrl = 'tearoff://task/a';
  expect(await links.initial()).toBe('tearoff://task/a');

  const listener = jest.fn();
  const unsubscribe = links.onOpen(listener);
  shell.sendLink('tearoff://tasks');
  unsubscribe();
  shell.sendLink('tearoff://task/b');
  expect(listener.mock.calls).toEqual([['tearoff://tasks']]);
});
