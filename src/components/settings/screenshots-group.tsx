import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccessActions } from '@/components/access/use-access-actions';
import { useApp } from '@/components/app-context';
import { Chips, Disclosure, Row, RowGroup } from '@/components/ui';
import { IMPORT_WINDOWS } from '@/domain/settings';
import type { PhotoAccess } from '@/native/photo-library';

const WINDOW_OPTIONS = IMPORT_WINDOWS.map(days => ({ value: days, title: `${days} days` }));

const ACCESS_NAMES: Record<PhotoAccess, string> = {
  full: 'Full',
  limited: 'Limited',
  denied: 'Off',
  undetermined: 'Off',
};

export function ScreenshotsGroup() {
  const { settings, library } = useApp();
  const importDays = useStore(settings, state => state.importDays);
  const access = useStore(library, state => state.access);
  const { requestAccess, openSettings } = useAccessActions();

  return (
    <RowGroup title="Screenshots">
      <View className="pb-2">
        <Row icon="time-outline" title="Import window" detail="How far back Candidates looks" />
        <View className="px-4">
          <Chips
            label="Import window"
            options={WINDOW_OPTIONS}
            value={importDays}
            onChange={days => settings.update({ importDays: days })}
          />
        </View>
      </View>
      <Row
        icon="images-outline"
        title="Photo access"
        onPress={access === 'undetermined' ? requestAccess : openSettings}>
        <Disclosure value={ACCESS_NAMES[access]} />
      </Row>
    </RowGroup>
  );
}
