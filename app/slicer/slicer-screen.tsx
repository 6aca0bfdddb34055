import { PushedPage } from '@/components/shell/pushed-page';
import type { ScreenProps } from '../navigation/routes';

export function SlicerScreen(_props: ScreenProps<'Slicer'>) {
  return <PushedPage title="Slice" />;
}
