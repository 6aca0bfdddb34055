import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { Banner } from '@/components/ui';
import { countOf } from '@/domain/text';

/** Tells the user, on whichever screen is in front, when their data needed or needs attention. */
export function StorageBanners() {
  const { disk, recovery } = useApp();
  const writeFailure = useStore(disk.health, health => health.writeFailure);
  const foundDamage = useStore(disk.health, health => health.foundDamage);
  const recovered = useStore(recovery.report, report => report.recovered);
  if (!useIsFocused()) return null;

  if (writeFailure) {
    return (
      <Banner
        tone="danger"
        message={`Your latest changes aren't saved yet. ${writeFailure}`}
        actions={[{ title: 'Try again', onPress: disk.flushInBackground }]}
      />
    );
  }

  const findings = [
    foundDamage && "Some saved data couldn't be read and was set aside. The rest is here.",
    recovered > 0 && `Recovered ${countOf(recovered, 'task')} from saved slices.`,
  ].filter(Boolean);
  if (findings.length === 0) return null;

  function acknowledge() {
    disk.health.setState({ foundDamage: false });
    recovery.report.setState({ recovered: 0 });
  }
  return (
    <Banner
      tone="warning"
      message={findings.join(' ')}
      actions={[{ title: 'OK', onPress: acknowledge }]}
    />
  );
}
