// Importing this, before any adapter, replaces every native library. Each test gets a fresh phone.
import { appState } from './app-state';
import { store } from './async-storage';
import { agenda } from './calendar';
import { disk } from './file-system';
import { homeScreen } from './home-screen';
import { imaging } from './imaging';
import './media-library';
import { photoRoll } from './photo-roll';
import { shell } from './shell';

export { aCalendar } from './calendar';
export { isIos, onAndroid, onIos, setSystemVersion } from './native';
export { aPicture, fromJpeg, toJpeg } from './picture';

export const phone = { agenda, appState, disk, homeScreen, imaging, photoRoll, shell, store };
