import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import type { Widget } from '../../widget';
import { redrawAndroidWidgets } from './android-widget';
import names from './names.json';
import { writeSnapshot } from './snapshot-folder';

export const widget: Widget = {
  async publish(snapshot, thumbnailUri) {
    writeSnapshot(snapshot, thumbnailUri);
    if (Platform.OS === 'ios') ExtensionStorage.reloadWidget(names.widget);
    else await redrawAndroidWidgets();
  },
};
