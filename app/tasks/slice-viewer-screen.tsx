import { PushedPage } from '@/components/shell/pushed-page';
import type { ScreenProps } from '../navigation/routes';

export function SliceViewerScreen(_props: ScreenProps<'SliceViewer'>) {
  return <PushedPage title="Slice" />;
}
