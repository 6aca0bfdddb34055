import { PushedPage } from '@/components/shell/pushed-page';
import type { ScreenProps } from '../navigation/routes';

export function TaskDetailScreen(_props: ScreenProps<'TaskDetail'>) {
  return <PushedPage title="Task" />;
}
