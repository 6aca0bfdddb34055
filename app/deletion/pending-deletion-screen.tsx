import { TabPage } from '@/components/shell/tab-page';

export function PendingDeletionScreen() {
  return <TabPage title="Pending Deletion" subtitle="" />;
}
