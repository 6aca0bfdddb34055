import { registerRootComponent } from 'expo';
import { Root } from '../app/root';
import { startPhone } from './phone/start-phone';
import './system-ui/system.css';

async function showApp() {
  const query = new URLSearchParams(location.search);
  const phone = await startPhone(query.get('link'));
  registerRootComponent(() => <Root device={phone.device} />);
  window.phone = phone.handles;
}

void showApp();
