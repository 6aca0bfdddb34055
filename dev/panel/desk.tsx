import { createRoot } from 'react-dom/client';
import type { Phone } from '../phone/start-phone';
import { Panel } from './panel';
import './panel.css';

declare global {
  interface Window {
    /** On the wide page: the framed app, which owns the phone, hands it up at each launch. */
    connectPanel?(phone: Phone): void;
  }
}

function Desk({ phone }: { phone?: Phone }) {
  return (
    <main className="desk">
      <div className="desk-phone">
        <iframe title="Tearoff" src={`/${location.search}`} allow="clipboard-write" />
      </div>
      <div className="panel">{phone && <Panel phone={phone} />}</div>
    </main>
  );
}

/** The wide layout. The app runs in a frame, which keeps its sheets and sizes those of a phone. */
export function showDesk() {
  const root = createRoot(document.getElementById('root')!);
  window.connectPanel = phone => {
    window.phone = phone.handles;
    root.render(<Desk phone={phone} />);
  };
  root.render(<Desk />);
}
