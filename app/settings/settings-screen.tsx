import { PushedPage } from '@/components/shell/pushed-page';
import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen(_props: ScreenProps<'Settings'>) {
  return <PushedPage title="Settings" />;
}
