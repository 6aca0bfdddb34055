import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { Size } from '@/domain/geometry';
import { images } from '../images';
import names from './names.json';
import { readSnapshot, thumbnailFile } from './snapshot-folder';
import { TaskCard, type Picture } from './task-card';

async function loadPicture(name: string): Promise<Picture | null> {
  const file = thumbnailFile(name);
  const result = await images.open(file.uri);
  if (result.outcome !== 'opened') return null;
  await result.image.close();
  return { ...result.image.size, source: `data:image/jpeg;base64,${await file.base64()}` };
}

/** Draws from the stored files alone, so it works the same while the app is closed. */
async function draw(size: Size): Promise<WidgetRepresentation> {
  const snapshot = readSnapshot();
  const picture = snapshot?.thumbUri
    ? await loadPicture(snapshot.thumbUri).catch(() => null)
    : null;
  // The library doesn't order its draws, so a slow one could paint over a newer snapshot.
  if (JSON.stringify(readSnapshot()) !== JSON.stringify(snapshot)) return draw(size);

  const content = { snapshot, picture, size };
  return {
    light: <TaskCard {...content} scheme="light" />,
    dark: <TaskCard {...content} scheme="dark" />,
  };
}

export function redrawAndroidWidgets(): Promise<void> {
  return requestWidgetUpdate({ widgetName: names.widget, renderWidget: draw });
}

/** Android runs this with no screen when a widget is added or resized, and after a restart. */
export function registerAndroidWidget(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(await draw(widgetInfo));
  });
}
