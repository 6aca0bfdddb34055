import { draftEvent, preferredCalendar } from '@/domain/calendar-event';
import { toDate, toLocalTime } from '@/domain/local-time';
import { launchWithTasks } from '../../test/launch';

const draft = { title: ' Pay ', start: '2027-05-05T10:00', durationMinutes: 30 };

test('access is asked for on first use, and not before', async () => {
  const { app, device } = await launchWithTasks(0);
  expect(await app.calendarEvents.knownCalendars()).toEqual([]);
  expect(device.calendar.level).toBe('undetermined');
  expect(await app.calendarEvents.calendars()).toHaveLength(2);

  device.calendar.level = device.calendar.answerToAccessPrompt = 'denied';
  expect(await app.calendarEvents.calendars()).toBe('denied');
});

test('a double tap makes one event, with an alert and capped notes', async () => {
  const { app, device, tasks } = await launchWithTasks(['y'.repeat(1500)]);
  await Promise.all([1, 2].map(() => app.calendarEvents.add(tasks[0], draft, 'home')));

  expect([...device.calendar.events.values()]).toEqual([
    { ...draft, title: 'Pay', calendarId: 'home', notes: 'y'.repeat(1000), alertMinutesBefore: 15 },
  ]);
  expect(app.tasks.get(tasks[0].id).calendarEventId).toBe('event-1');
});

test.each([
  ['2027-05-04T09:41', '2027-05-04T10:00', '2027-05-04T09:45'],
  ['2027-05-04T09:45', '2027-05-04T10:00', '2027-05-04T09:55'],
  ['2027-05-04T09:58', '2027-05-04T10:00', '2027-05-04T10:00'],
  ['2027-05-04T08:00', '2027-05-05', '2027-05-04T09:00'],
  ['2027-05-04T09:41', '2027-05-05', '2027-05-05T09:00'],
  ['2027-05-04T01:00', '2027-05-04', '2027-05-04T09:00'],
  ['2027-05-04T14:10', '2027-05-04', '2027-05-04T15:00'],
  ['2027-05-04T23:30', '2027-05-04', '2027-05-04T23:59'],
  ['2027-05-04T09:41', '2027-05-03', '2027-05-02T09:00'],
])('added at %s, an event for %s has its alert at %s', async (now, start, alert) => {
  const { app, device, tasks } = await launchWithTasks(1);
  device.clock.time = toDate(now).getTime();
  await app.calendarEvents.add(tasks[0], { ...draft, start }, 'home');

  const { alertMinutesBefore } = device.calendar.events.get('event-1');
  expect(toLocalTime(toDate(start) - alertMinutesBefore * 60_000, true)).toBe(alert);
});

test('a task forgets its event only once that is removed', async () => {
  const { app, device, tasks } = await launchWithTasks(1);
  await app.calendarEvents.add(tasks[0], draft, 'home');
  const task = app.tasks.get(tasks[0].id);

  jest.spyOn(device.calendar, 'removeEvent').mockRejectedValueOnce(new Error('Busy'));
  await expect(app.calendarEvents.remove(task)).rejects.toThrow('Busy');
  expect(app.tasks.get(task.id)).toBe(task);

  await app.calendarEvents.remove(task);
  expect(app.tasks.get(task.id)).toEqual(tasks[0]);
  expect(device.calendar.events.size).toBe(0);
});

test('an event that is known to be gone can be added again, and no other', async () => {
  const { app, device, tasks } = await launchWithTasks(1);
  const add = () => app.calendarEvents.add(tasks[0], draft, 'home');
  await add();
  device.calendar.events.clear();
  expect(await app.calendarEvents.isGone('event-1')).toBe(false);

  device.calendar.level = 'granted';
  jest.spyOn(device.calendar, 'hasEvent').mockRejectedValueOnce(new Error('Busy'));
  await add();
  expect(device.calendar.events.size).toBe(0);

  await Promise.all([add(), add()]);
  expect([...device.calendar.events.keys()]).toEqual(['event-2']);
  expect(app.tasks.get(tasks[0].id).calendarEventId).toBe('event-2');
});

test('the sheet starts from the due or suggested date if that is ahead, else the next hour', () => {
  const now = new Date(2027, 4, 4, 23, 41).getTime();
  expect(draftEvent({ dueAt: '2027-05-12' }, '2027-06-01', now).start).toBe('2027-05-12');
  expect(draftEvent({ dueAt: null }, '2027-06-01', now).start).toBe('2027-06-01');
  expect(draftEvent({ dueAt: '2027-05-04' }, null, now).start).toBe('2027-05-04');
  expect(draftEvent({ dueAt: '2027-05-03' }, null, now).start).toBe('2027-05-05T00:00');
  expect(draftEvent({ dueAt: null }, null, now)).toMatchObject({
    start: '2027-05-05T00:00',
    durationMinutes: 30,
  });
});

test('a chosen calendar that is gone gives way to the default, and that to the first', () => {
  const [work, home] = [
    { id: 'work', isDefault: false },
    { id: 'home', isDefault: true },
  ];
  expect(preferredCalendar([work, home], 'work')).toBe(work);
  expect(preferredCalendar([work, home], 'gone')).toBe(home);
  expect(preferredCalendar([work], null)).toBe(work);
});
