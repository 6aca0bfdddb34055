import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { Row, Toggle } from '@/components/ui';
import { SUMMARIES_UNAVAILABLE } from '@/domain/summary';

const WHEN_OFF = 'Off: no text leaves this phone.';
const WHEN_ON =
  'When you tap Summarize, the recognized text is sent to an outside summary service. The image never is.';

export function SummariesRow() {
  const { settings, device } = useApp();
  const isAvailable = device.summarizer !== null;
  const isOn = useStore(settings, state => state.summariesEnabled) && isAvailable;
  const notice = isOn ? WHEN_ON : WHEN_OFF;

  return (
    <Row
      icon="sparkles-outline"
      title="Summaries"
      detail={isAvailable ? notice : SUMMARIES_UNAVAILABLE}>
      <Toggle
        label="Summaries"
        value={isOn}
        disabled={!isAvailable}
        onChange={summariesEnabled => {
          settings.update({ summariesEnabled });
          if (summariesEnabled) AccessibilityInfo.announceForAccessibility(WHEN_ON);
        }}
      />
    </Row>
  );
}
