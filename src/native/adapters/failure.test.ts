import { phone } from '../../../test/doubles';
import { rethrowPlainly } from './failure';
import { createPhoneDevice } from './phone-device';

test.each([
  [
    "Call to function 'Image.saveAsync' has been rejected.\n→ Caused by: java.io.IOException: No space left",
    'No space left',
  ],
  [
    "FunctionCallException: Calling the 'move' function has failed (at Core/Function.swift:9)\n→ Caused by: MoveException: The disk is busy (at Files/Path.swift:41)",
    'The disk is busy',
  ],
  ['The image is closed.', 'The image is closed.'],
])('%j is shown as its last cause', (message, shown) => {
  const cause = new Error(message);
  expect(() => rethrowPlainly(cause)).toThrow(new Error(shown, { cause }));
});

test('the device says in plain words what it lacks', async () => {
  const { calendar, photos, system } = createPhoneDevice();
  phone.agenda.access = 'denied';
  phone.photoRoll.access = 'denied';

  await expect(calendar.removeEvent('1/0/Pay')).rejects.toThrow('Tearoff has no calendar access.');
  await expect(photos.listScreenshots(0, null)).rejects.toThrow('Tearoff has no photo access.');
  await expect(system.openLink('nothing://here')).rejects.toThrow('No app on this phone');
});
