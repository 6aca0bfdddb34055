import { clear } from 'idb-keyval';
import type { Device } from '@/native/device';
import { version } from '../../package.json';
import { loadCalendar } from '../stand-ins/calendar';
import { DateField } from '../stand-ins/date-field';
import { loadFiles } from '../stand-ins/files';
import { createImages } from '../stand-ins/images';
import { createLifecycle } from '../stand-ins/lifecycle';
import { createLinks } from '../stand-ins/links';
import { loadPhotoLibrary } from '../stand-ins/photo-library';
import { createPickers } from '../stand-ins/pickers';
import { createRecognizer } from '../stand-ins/recognizer';
import { createStorage } from '../stand-ins/storage';
import { createSummarizer } from '../stand-ins/summarizer';
import { createSystem } from '../stand-ins/system';
import { loadWidget } from '../stand-ins/widget';
import { showSystemSettings } from '../system-ui/access-settings';
import { loadCameraRoll, type NewScreenshot } from './camera-roll';
import { loadConditions } from './conditions';
import { erasePackedFolders } from './packed-folder';

const RESET_FLAG = 'reset-phone';

/** The erasing waits for the next launch, when the app can't write anything back. */
async function reset() {
  sessionStorage.setItem(RESET_FLAG, 'yes');
  setTimeout(() => window.top?.location.reload());
}

async function finishReset() {
  if (!sessionStorage.getItem(RESET_FLAG)) return;
  localStorage.clear();
  await Promise.all([clear(), erasePackedFolders()]);
  sessionStorage.removeItem(RESET_FLAG);
}

interface Launch {
  launchLink: string | null;
  /** What the library holds at the first launch. */
  firstScreenshots: NewScreenshot[];
}

/** Builds the device that the app is given, and the handles that play the rest of the phone. */
export async function startPhone({ launchLink, firstScreenshots }: Launch) {
  await finishReset();
  const lifecycle = createLifecycle();
  const links = createLinks(lifecycle, launchLink);
  const conditions = await loadConditions();
  const [roll, files] = await Promise.all([
    loadCameraRoll(firstScreenshots),
    loadFiles(conditions),
  ]);
  const [photos, calendar, widget] = await Promise.all([
    loadPhotoLibrary(roll, conditions, lifecycle),
    loadCalendar(conditions, lifecycle),
    loadWidget(files, conditions, links.handles.openLink),
  ]);
  const images = createImages(photos, files, conditions);
  const summarizer = createSummarizer(conditions);
  const system = createSystem(files, () =>
    lifecycle.whileAway(() => showSystemSettings(photos, calendar)),
  );

  const device: Device = {
    now: () => Date.now(),
    region: { locale: navigator.language, uses24HourClock: null },
    appVersion: version,
    lifecycle: lifecycle.standIn,
    links: links.standIn,
    storage: createStorage(conditions),
    files: files.standIn,
    photos: photos.standIn,
    images: images.standIn,
    recognizer: createRecognizer(files, conditions),
    summarizer: summarizer.standIn,
    calendar: calendar.standIn,
    widget: widget.standIn,
    pickers: createPickers(files),
    system: system.standIn,
    DateField,
  };

  const handles = {
    ...lifecycle.handles,
    ...links.handles,
    ...conditions.handles,
    ...roll.handles,
    ...files.handles,
    ...photos.handles,
    ...calendar.handles,
    ...widget.handles,
    ...images.handles,
    ...summarizer.handles,
    ...system.handles,
    reset,
  };

  return { device, handles, conditions, roll, photos, calendar, widget };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
export type PhoneHandles = Phone['handles'];

declare global {
  interface Window {
    /** For scripts. It appears once the stand-ins are ready. */
    phone?: PhoneHandles;
    /** What the app was given, on the app's own page, for checking the stand-ins themselves. */
    device?: Device;
  }
}
