import { useApp } from '@/components/app-context';
import { notifyFailure } from '@/components/ui';

const reporting = (failure: string, action: () => Promise<void>) => () =>
  void action().catch((error: unknown) => notifyFailure(failure, error));

/** The ways to give the app more access, ready for a button. */
export function useAccessActions() {
  const { photoAccess, device } = useApp();
  return {
    requestAccess: reporting("Couldn't ask for photo access.", photoAccess.request),
    chooseMore: reporting("Couldn't open the photo picker.", photoAccess.chooseMore),
    openSettings: reporting("Couldn't open Settings.", () => device.system.openSettings()),
  };
}
