import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { Label, Row, RowGroup } from '@/components/ui';

export function AboutGroup() {
  const { device, settings } = useApp();
  const sendsText = useStore(settings, state => state.summariesEnabled && !!device.summarizer);
  const exception = sendsText ? ', except for text that you have summarized' : '';

  return (
    <RowGroup title="About">
      <Row icon="information-circle-outline" title="Version">
        <Label tone="secondary">{device.appVersion}</Label>
      </Row>
      <Row
        icon="shield-checkmark-outline"
        title="What stays on your phone"
        detail={`Screenshots, slices, text and tasks stay on this phone and in its own backup${exception}. There is no account and no analytics.`}
      />
      {Platform.OS === 'android' && (
        <Row
          icon="scan-outline"
          title="Text recognition"
          detail="Google's ML Kit reads text on this phone. It may report usage figures to Google, never images or text."
        />
      )}
    </RowGroup>
  );
}
