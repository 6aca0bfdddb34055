import { runInThisContext } from 'node:vm';
import { aCalendar, onAndroid, phone } from '../../../../test/doubles';
import { calendar } from './calendar';

const { agenda } = phone;
const EVENT = {
  calendarId: '1',
  title: 'Pay 1/2 of the bill',
  notes: '$84.20',
  start: '2027-05-12T10:00',
  durationMinutes: 30,
  alertMinutesBefore: 15,
};

const events = () => [...agenda.events.values()];

beforeEach(() => {
  agenda.access = 'granted';
});

test.each(['granted', 'denied'])('only a request prompts, and can end %s', async accessAnswer => {
  Object.assign(agenda, { access: 'undetermined', accessAnswer });

  expect(await calendar.access()).toBe('undetermined');
  expect(await calendar.requestAccess()).toBe(accessAnswer);
  expect(await calendar.access()).toBe(accessAnswer);
});

describe('calendars', () => {
  test('lists the writable ones, with one default', async () => {
    agenda.calendars = [
      aCalendar('1', { allowsModifications: false }),
      aCalendar('2'),
      aCalendar('3', { isPrimary: true }),
      aCalendar('4', { isPrimary: true }),
    ];

    expect(await calendar.writableCalendars()).toMatchObject([
      { id: '2', title: 'Calendar 2', account: 'Home account', isDefault: false },
      { id: '3', isDefault: true },
      { id: '4', isDefault: false },
    ]);
  });

  test('there may be no default, or no calendar at all', async () => {
    agenda.calendars = [aCalendar('1')];
    expect(await calendar.writableCalendars()).toMatchObject([{ isDefault: false }]);
    agenda.calendars = [];
    expect(await calendar.writableCalendars()).toEqual([]);
  });

  onAndroid('that would not show the event', () => {
    test('are left out, while a nameless one stays', async () => {
      agenda.calendars = [
        aCalendar('1', { isVisible: false }),
        aCalendar('2', { isSynced: false }),
        aCalendar('3', { title: null, source: { name: null } }),
      ];
      expect(await calendar.writableCalendars()).toMatchObject([
        { title: 'Calendar', account: '' },
      ]);
    });
  });
});

describe.each([
  ['Pacific/Kiritimati', '2027-05-11T20:00:00.000Z'],
  ['Asia/Kolkata', '2027-05-12T04:30:00.000Z'],
  ['Europe/Berlin', '2027-05-12T08:00:00.000Z'],
  ['America/Santiago', '2027-05-12T14:00:00.000Z'],
  ['Pacific/Pago_Pago', '2027-05-12T21:00:00.000Z'],
])('in %s', (zone, tenOClock) => {
  // A test's own `process.env` is a copy, which Node's clock doesn't watch.
  const env = runInThisContext('process.env');
  const homeZone = env.TZ;
  beforeAll(() => void (env.TZ = zone));
  afterAll(() => void (homeZone === undefined ? delete env.TZ : (env.TZ = homeZone)));

  test('a timed event starts by the local clock, with its notes and alert', async () => {
    await calendar.createEvent(EVENT);

    expect(events()).toEqual([
      {
        calendarId: '1',
        title: EVENT.title,
        notes: '$84.20',
        allDay: false,
        startDate: tenOClock,
        endDate: new Date(Date.parse(tenOClock) + 30 * 60_000).toISOString(),
        alarms: [{ relativeOffset: -15, method: 'alert' }],
      },
    ]);
  });

  // Berlin's clocks change on the second and third, and Santiago has no midnight on the last.
  test.each(['2027-12-31', '2027-03-28', '2027-10-31', '2027-09-05'])(
    'an all-day event covers %s alone',
    async day => {
      await calendar.createEvent({ ...EVENT, start: day });

      expect(events()).toMatchObject([{ allDay: true }]);
      expect(agenda.daysShown(events()[0])).toEqual([day, day]);
    },
  );
});

describe('removing an event', () => {
  test.each([{}, { title: 'Renamed' }, { startDate: '2027-06-01T08:00:00.000Z' }])(
    'works after the edit %j, and again once it is gone',
    async edit => {
      const id = await calendar.createEvent(EVENT);
      Object.assign(events()[0], edit);
      expect(await calendar.hasEvent(id)).toBe(true);
      await calendar.removeEvent(id);
      await calendar.removeEvent(id);

      expect(await calendar.hasEvent(id)).toBe(false);
      expect(events()).toEqual([]);
    },
  );

  test.each([{ deletingFails: true }, { access: 'denied' }])('rejects with %j', async trouble => {
    const id = await calendar.createEvent(EVENT);
    Object.assign(agenda, trouble);

    await expect(calendar.removeEvent(id)).rejects.toThrow();
    expect(events()).toHaveLength(1);
  });

  onAndroid("by another phone's id", () => {
    test('leaves alone the event that has its row number here', async () => {
      const id = await calendar.createEvent(EVENT);
      Object.assign(agenda, { events: new Map(), lastRow: 0 });
      await calendar.createEvent({ ...EVENT, title: 'Dentist', start: '2027-06-01T09:00' });
      await calendar.removeEvent(id);
      await calendar.removeEvent('EK-1');

      expect(await calendar.hasEvent(id)).toBe(false);
      expect(events()).toMatchObject([{ title: 'Dentist' }]);
    });
  });
});
