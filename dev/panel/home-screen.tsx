import { useStore } from 'zustand';
import { ALL_CLEAR } from '@/domain/widget-snapshot';
import type { Phone } from '../phone/start-phone';
import { Section } from './section';

export function HomeScreen({ phone }: { phone: Phone }) {
  const { snapshot, thumbnail } = useStore(phone.widget.state);

  return (
    <Section title="Home screen" note="Tap a widget to open it">
      <div className="panel-wallpaper">
        {['small', 'medium'].map(size => (
          <button
            key={size}
            className={`widget widget-${size}`}
            data-testid={`widget-${size}`}
            onClick={phone.handles.tapWidget}>
            {thumbnail && <img src={thumbnail} alt="" />}
            {!snapshot?.taskId && (
              <svg viewBox="0 0 24 24" aria-hidden>
                <path d="M7 12.5l3.5 3.5L17 9" />
              </svg>
            )}
            <span>{snapshot?.title ?? ALL_CLEAR}</span>
          </button>
        ))}
      </div>
    </Section>
  );
}
