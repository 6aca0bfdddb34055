import { Banner } from '@/components/ui';
import { useAccessActions } from './use-access-actions';

export function LimitedAccessBanner({ message }: { message: string }) {
  const { chooseMore, openSettings } = useAccessActions();
  return (
    <Banner
      tone="warning"
      message={message}
      actions={[
        { title: 'Choose more', onPress: chooseMore },
        { title: 'Allow all', onPress: openSettings },
      ]}
    />
  );
}
