import { useApp } from '@/components/app-context';
import { notify, notifyFailure } from '@/components/ui';

/** Hands things to the rest of the phone, and says so when it won't take them. */
export function useHandOff() {
  const { system, files } = useApp().device;
  return {
    copy: (text: string, what = text) =>
      system.copy(text).then(
        () => notify(`Copied ${what}`),
        (error: unknown) => notifyFailure("Couldn't copy.", error),
      ),
    openLink: (url: string) =>
      system.openLink(url).catch(() => notifyFailure('No app on this phone can open that.')),
    openMap: (address: string) =>
      system
        .openMap(address)
        .catch(() => notifyFailure('No maps app on this phone can open that.')),
    shareSlice: (name: string) =>
      system
        .share(files.slices.uriOf(name), 'image/jpeg')
        .catch((error: unknown) => notifyFailure("Couldn't share the slice.", error)),
  };
}
