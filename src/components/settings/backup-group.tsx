import { useState } from 'react';
import { useApp } from '@/components/app-context';
import { Disclosure, Label, notify, notifyFailure, Row, RowGroup, Spinner } from '@/components/ui';
import { countOf } from '@/domain/text';
import type { OnProgress } from '@/services/backup/progress';

type Job = 'export' | 'import';

export function BackupGroup() {
  const { backup } = useApp();
  const [running, setRunning] = useState<{ job: Job; share: number } | null>(null);

  async function importAndReport(onProgress: OnProgress) {
    const counts = await backup.pickAndImport(onProgress);
    if (!counts) return;
    const kept = counts.alreadyHere > 0 ? ` Kept the ${counts.alreadyHere} already here.` : '';
    notify(`Added ${countOf(counts.added, 'task')}.${kept}`);
  }

  async function run(job: Job) {
    const onProgress = (share: number) => setRunning({ job, share });
    onProgress(0);
    await (job === 'export' ? backup.share : importAndReport)(onProgress).catch((error: unknown) =>
      notifyFailure(`Couldn't ${job} the backup.`, error),
    );
    setRunning(null);
  }

  const rowFor = (job: Job) => ({
    disabled: running !== null,
    onPress: () => void run(job),
    children: running?.job === job ? <Progress share={running.share} /> : <Disclosure />,
  });

  return (
    <RowGroup
      title="Backup"
      note="One zip file with your tasks and slices. Importing adds to what you have, and never overwrites it.">
      <Row icon="share-outline" title="Export backup" {...rowFor('export')} />
      <Row icon="download-outline" title="Import backup" {...rowFor('import')} />
    </RowGroup>
  );
}

function Progress({ share }: { share: number }) {
  if (share === 0) return <Spinner label="Working" />;
  return <Label tone="secondary">{Math.round(share * 100)}%</Label>;
}
