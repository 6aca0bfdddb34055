import { PushedPage } from '@/components/shell/pushed-page';
import type { ScreenProps } from '../navigation/routes';

export function OriginalScreen(_props: ScreenProps<'Original'>) {
  return <PushedPage title="Original" />;
}
