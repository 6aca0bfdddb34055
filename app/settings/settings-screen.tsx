import { ScrollView, View } from 'react-native';
import { AboutGroup } from '@/components/settings/about-group';
import { BackupGroup } from '@/components/settings/backup-group';
import { DefaultCalendarRow } from '@/components/settings/default-calendar-row';
import { ScreenshotsGroup } from '@/components/settings/screenshots-group';
import { SummariesRow } from '@/components/settings/summaries-row';
import { WipeRow } from '@/components/settings/wipe-row';
import { PushedPage } from '@/components/shell/pushed-page';
import { RowGroup } from '@/components/ui';

export function SettingsScreen() {
  return (
    <PushedPage title="Settings">
      <ScrollView contentContainerClassName="gap-2 px-4 pb-6">
        <ScreenshotsGroup />
        <RowGroup title="Tasks">
          <DefaultCalendarRow />
          <SummariesRow />
        </RowGroup>
        <BackupGroup />
        <AboutGroup />
        <View className="pt-4">
          <RowGroup>
            <WipeRow />
          </RowGroup>
        </View>
      </ScrollView>
    </PushedPage>
  );
}
