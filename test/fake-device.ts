import type { WidgetSnapshot } from '@/domain/widget-snapshot';
import type { Device } from '@/native/device';
import type { AppPresence } from '@/native/system';
import { createFakeCalendar } from './fakes/calendar';
import { createEvents } from './fakes/events';
import { createFakeFiles } from './fakes/files';
import { createFakeImages } from './fakes/images';
import { createFakePhotos } from './fakes/photos';
import { createFakeStorage } from './fakes/storage';
import { createWrites } from './fakes/writes';

export const DAY = 86_400_000;

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A phone in memory, with photo access granted. Set its fields, or spy on its methods. */
export function createFakeDevice() {
  const clock = { time: new Date(2027, 4, 4, 9, 41).getTime() };
  const now = () => clock.time;
  const writes = createWrites();
  const presence = createEvents<AppPresence>();
  const openedLinks = createEvents<string>();
  const files = createFakeFiles(writes);
  const photos = createFakePhotos(writes, now);
  const widget = {
    snapshot: null as WidgetSnapshot | null,
    publish: async (snapshot: WidgetSnapshot) => void (widget.snapshot = snapshot),
  };

  const device = {
    now,
    region: { locale: 'en-GB', uses24HourClock: true },
    appVersion: '1.0.0',
    lifecycle: { onChange: presence.subscribe },
    links: { initial: async () => null, onOpen: openedLinks.subscribe },
    storage: createFakeStorage(writes),
    files,
    photos,
    ...createFakeImages(uri => photos.contents.get(uri) ?? files.find(uri), files.addTemporary),
    summarizer: null,
    calendar: createFakeCalendar(),
    widget,
    pickers: { pickImage: async () => null, pickFile: async () => null },
    system: {
      async openSettings() {},
      async openLink() {},
      async openMap() {},
      async copy() {},
      async share() {},
      haptic() {},
      hideSplash() {},
    },
    DateField: () => null,
  } satisfies Device;

  return {
    ...device,
    clock,
    writes,
    leaveApp: () => presence.emit('background'),
    returnToApp: () => presence.emit('foreground'),
    followLink: openedLinks.emit,
  };
}
