// First, because NativeWind throws on the dev server when its runtime loads before its styles.
import '@/styles/global.css';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { Root } from '../app/root';
import { showDesk } from './panel/desk';
import { acceptDroppedImages } from './panel/incoming-images';
import { pressCheckableControlsWithSpace } from './phone/space-key';
import { startPhone } from './phone/start-phone';
import { sampleScreenshots } from './samples/samples';
import './system-ui/system.css';

async function showApp() {
  const query = new URLSearchParams(location.search);
  const phone = await startPhone({
    launchLink: query.get('link'),
    firstScreenshots: query.get('samples') === 'none' ? [] : sampleScreenshots(Date.now()),
  });
  // On by default on a phone: tabs that aren't in front are detached, and so take no focus.
  enableScreens();
  registerRootComponent(() => <Root device={phone.device} />);
  window.device = phone.device;
  window.phone = phone.handles;
  if (frameElement) parent.connectPanel?.(phone);
}

const wide = matchMedia('(min-width: 700px)');
acceptDroppedImages();
pressCheckableControlsWithSpace();

if (wide.matches && !frameElement) {
  showDesk();
} else {
  void showApp();
  // The wide layout narrows by CSS alone, but a running app can't move into its frame.
  if (!frameElement) wide.addEventListener('change', () => location.reload());
}
