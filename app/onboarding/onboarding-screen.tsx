import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessActions } from '@/components/access/use-access-actions';
import { IdeaPicture } from '@/components/onboarding/idea-picture';
import { Label, PillButton } from '@/components/ui';

export function OnboardingScreen() {
  const { top, bottom } = useSafeAreaInsets();
  const { requestAccess } = useAccessActions();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-evenly gap-3 p-4">
        <Label variant="heading" tone="accent-ink" className="text-center">
          Tearoff
        </Label>
        <IdeaPicture />
        <View className="items-center gap-2">
          <Label role="heading" variant="display" className="text-center">
            Keep what matters
          </Label>
          <Label tone="secondary" className="max-w-80 text-center">
            Tear the bill, code or address off a screenshot, keep it as a task, and clear the rest
            away.
          </Label>
        </View>
      </ScrollView>
      <View className="gap-3 px-4 pb-4">
        <Label variant="small" tone="secondary" maxFontSizeMultiplier={1.5} className="text-center">
          Tearoff needs photo access to find your screenshots. They stay on this phone, and nothing
          is deleted until you say so.
        </Label>
        <PillButton title="Allow photo access" onPress={requestAccess} />
      </View>
    </View>
  );
}
