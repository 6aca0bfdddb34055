import type { Haptic, System } from '@/native/system';
import { parseUri, toDataUrl } from '../phone/blobs';
import { showNotice } from '../system-ui/notice';
import { showShareSheet } from '../system-ui/share-sheet';
import type { PhoneFiles } from './files';

export function createSystem(files: PhoneFiles, visitSettings: () => Promise<void>) {
  const haptics: Haptic[] = [];
  const links: string[] = [];
  const shared: File[] = [];
  let clipboard = '';

  const standIn: System = {
    openSettings: async () => void visitSettings(),
    async openLink(url) {
      links.push(url);
      showNotice('A phone would open', url);
    },
    async openMap(address) {
      links.push(`geo:0,0?q=${encodeURIComponent(address)}`);
      showNotice('A phone would search its maps for', address);
    },
    async copy(text) {
      clipboard = text;
      // A browser refuses its clipboard to a page without focus, which a phone never does.
      await navigator.clipboard.writeText(text).catch(() => {});
    },
    async share(fileUri, type) {
      const file = new File([files.blobAt(fileUri)], parseUri(fileUri).name, { type });
      shared.push(file);
      await showShareSheet(file);
    },
    haptic: kind => void haptics.push(kind),
    hideSplash() {},
  };

  const describe = async (file: File) => ({
    name: file.name,
    mimeType: file.type,
    url: await toDataUrl(file),
  });

  return {
    standIn,
    handles: {
      haptics: async () => [...haptics],
      openedLinks: async () => [...links],
      clipboard: async () => clipboard,
      shared: () => Promise.all(shared.map(describe)),
    },
  };
}
