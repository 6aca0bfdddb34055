import type { ComponentType } from 'react';
import type { Region } from '@/domain/region';
import type { Calendar } from './calendar';
import type { DateFieldProps } from './date-field';
import type { Files } from './files';
import type { Images } from './images';
import type { PhotoLibrary } from './photo-library';
import type { Pickers } from './pickers';
import type { KeyValueStorage } from './storage';
import type { IncomingLinks, Lifecycle, System } from './system';
import type { Summarizer, TextRecognizer } from './text';
import type { Widget } from './widget';

/** Everything from outside the app. An entry point builds one and hands it in. */
export interface Device {
  /** Milliseconds since the epoch. */
  now(): number;
  region: Region;
  appVersion: string;
  lifecycle: Lifecycle;
  links: IncomingLinks;
  storage: KeyValueStorage;
  files: Files;
  photos: PhotoLibrary;
  images: Images;
  recognizer: TextRecognizer;
  /** Null in a build that names no summary service. */
  summarizer: Summarizer | null;
  calendar: Calendar;
  widget: Widget;
  pickers: Pickers;
  system: System;
  DateField: ComponentType<DateFieldProps>;
}
