import { TabPage } from '@/components/shell/tab-page';

export function TasksScreen() {
  return <TabPage title="Tasks" subtitle="" />;
}
