import type { FileIdentity } from '@/domain/screenshot';
import type { Sighting } from '@/native/photo-library';
import type { Core } from '../core';
import { lookUpFiles } from '../import/look-up-files';

export type Whereabouts =
  | 'present'
  | 'gone'
  /** Its id now goes with another name or time. */
  | 'replaced'
  /** Not found, but it may only be unshared. */
  | 'hidden'
  | 'unknown';

export interface Finding {
  file: FileIdentity;
  whereabouts: Whereabouts;
}

type Locate = (files: readonly FileIdentity[]) => Promise<Finding[]>;
export type Locator = ReturnType<typeof createLocator>;

function whereaboutsOf(file: FileIdentity, sighting: Sighting | undefined, missIsProof: boolean) {
  if (sighting?.state === 'present') {
    const hasOtherTime =
      'createdAt' in file && (sighting.createdAt ?? file.createdAt) !== file.createdAt;
    return sighting.fileName !== file.fileName || hasOtherTime ? 'replaced' : 'present';
  }
  if (sighting?.state === 'notVisible') return missIsProof ? 'gone' : 'hidden';
  return 'unknown';
}

/** Finds files in the library by id. A look-up alone can't tell deleted from not shared. */
export function createLocator(core: Core) {
  const { photos, lifecycle } = core.device;
  const readAccess = () => photos.access().catch(() => null);
  // Access is changed in the system's settings, so only while the user is out of the app.
  let comingsAndGoings = 0;

  /** Notes the access as it is now. A later miss proves nothing unless it has stayed that way. */
  async function watch(wereSentForDeletion: boolean): Promise<Locate> {
    const atStart = comingsAndGoings;
    const access = await readAccess();

    return async files => {
      const sightings = await lookUpFiles(core, files);
      const hasHeld = (await readAccess()) === access && comingsAndGoings === atStart;
      const missIsProof =
        hasHeld && (access === 'full' || (access === 'limited' && wereSentForDeletion));
      return files.map(file => ({
        file,
        whereabouts: whereaboutsOf(file, sightings.get(file.assetId), missIsProof),
      }));
    };
  }

  const locate: Locate = async files => (files.length > 0 ? (await watch(false))(files) : []);

  /** Call this before a delete request, and what it gives once the user has confirmed that. */
  async function watchDeletion(): Promise<Locate> {
    const locateSent = await watch(true);
    return async sent => {
      const findings = await locateSent(sent);
      // The user left while the prompt was up. Under full access a fresh look is proof enough.
      return findings.some(({ whereabouts }) => whereabouts === 'hidden') ? locate(sent) : findings;
    };
  }

  return {
    locate,
    watchDeletion,
    start: () => core.lifetime.onEnd(lifecycle.onChange(() => comingsAndGoings++)),
  };
}
