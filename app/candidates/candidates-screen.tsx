import { TabPage } from '@/components/shell/tab-page';

export function CandidatesScreen() {
  return <TabPage title="Candidates" subtitle="" />;
}
