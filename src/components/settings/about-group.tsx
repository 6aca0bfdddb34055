import { useApp } from '@/components/app-context';
import { Label, Row, RowGroup } from '@/components/ui';

export function AboutGroup() {
  return (
    <RowGroup title="About">
      <Row icon="information-circle-outline" title="Version">
        <Label tone="secondary">{useApp().device.appVersion}</Label>
      </Row>
      <Row
        icon="shield-checkmark-outline"
        title="Private by design"
        detail="Screenshots, slices, text and tasks stay on this phone and in its own backup. There is no account and no analytics."
      />
    </RowGroup>
  );
}
