import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { Disclosure, Label, notify, notifyFailure, Row, RowGroup, Spinner } from '@/components/ui';
import { countOf } from '@/domain/text';
import type { BackupJob } from '@/services/backup';

export function BackupGroup() {
  const { backup } = useApp();
  const running = useStore(backup.activity);

  async function importAndReport() {
    const counts = await backup.pickAndImport();
    if (!counts) return;
    if (counts.added === 0) return notify('Every task in that backup is already here.');
    const kept = counts.alreadyHere > 0 ? ` Kept the ${counts.alreadyHere} already here.` : '';
    notify(`Added ${countOf(counts.added, 'task')}.${kept}`);
  }

  const rowFor = (job: BackupJob, run: () => Promise<void>) => ({
    disabled: running.job !== null,
    onPress: () =>
      run().catch((error: unknown) => notifyFailure(`Couldn't ${job} the backup.`, error)),
    children: running.job === job ? <Progress share={running.share} /> : <Disclosure />,
  });

  return (
    <RowGroup
      title="Backup"
      note="One zip file with your tasks and slices. Importing adds to what you have, and never overwrites it.">
      <Row icon="share-outline" title="Export backup" {...rowFor('export', backup.share)} />
      <Row icon="download-outline" title="Import backup" {...rowFor('import', importAndReport)} />
    </RowGroup>
  );
}

function Progress({ share }: { share: number }) {
  if (share === 0) return <Spinner label="Working" />;
  return <Label tone="secondary">{Math.round(share * 100)}%</Label>;
}
