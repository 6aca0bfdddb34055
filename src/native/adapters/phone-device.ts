import Constants from 'expo-constants';
import type { Device } from '../device';
import { calendar } from './calendar/calendar';
import { DateField } from './date-field';
import { withPlainFailures } from './failure';
import { files } from './files';
import { images } from './images';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { photos } from './photos/photos';
import { pickers } from './pickers';
import { recognizer } from './recognizer';
import { readRegion } from './region';
import { createRemoteSummarizer } from './remote-summarizer';
import { storage } from './storage';
import { system } from './system';
import { widget } from './widget/widget';

export function createPhoneDevice(): Device {
  const config = Constants.expoConfig;
  const summaryUrl: unknown = config?.extra?.summaryUrl;

  return {
    now: () => Date.now(),
    region: readRegion(),
    appVersion: config?.version ?? '',
    summarizer: typeof summaryUrl === 'string' ? createRemoteSummarizer(summaryUrl) : null,
    lifecycle,
    links,
    storage,
    files: withPlainFailures({ ...files, slices: withPlainFailures(files.slices) }),
    photos: withPlainFailures(photos),
    images,
    recognizer,
    calendar: withPlainFailures(calendar),
    widget,
    pickers: withPlainFailures(pickers),
    system: withPlainFailures(system),
    DateField,
  };
}
