import { useStore } from 'zustand';
import type { PhotoAccess } from '@/native/photo-library';
import type { Phone } from '../phone/start-phone';
import { chooseFiles } from '../stand-ins/pickers';
import { AccessSettings } from '../system-ui/access-settings';
import { confirmReset } from '../system-ui/prompts';
import { Segments } from '../system-ui/segments';
import { CalendarEvents } from './calendar-events';
import { HomeScreen } from './home-screen';
import { addImageFiles } from './incoming-images';
import { Section } from './section';

function Photos({ phone }: { phone: Phone }) {
  const count = useStore(phone.roll.state).photos.size;
  const choose = async () =>
    addImageFiles(phone.handles, await chooseFiles({ accept: 'image/*', multiple: true }));

  return (
    <Section title="Photos" note={`${count.toLocaleString('en')} in the library`}>
      <div className="panel-row panel-drop">
        <p>Drop or paste an image anywhere.</p>
        <button className="panel-button panel-primary" onClick={choose}>
          Add screenshots
        </button>
      </div>
    </Section>
  );
}

function SystemSettings({ phone }: { phone: Phone }) {
  const { handles, photos, calendar } = phone;
  const { online, summarizer } = useStore(phone.conditions.state);

  async function setPhotoAccess(access: PhotoAccess) {
    await handles.setPhotoAccess(access);
    if (access === 'limited') await photos.standIn.chooseMore();
  }

  return (
    <Section title="System settings">
      <AccessSettings
        photos={photos}
        calendar={calendar}
        onPhotoAccess={setPhotoAccess}
        onCalendarAccess={handles.setCalendarAccess}
      />
      <Segments
        label="Network"
        options={[
          ['online', 'Online'],
          ['offline', 'Offline'],
        ]}
        value={online ? 'online' : 'offline'}
        onChange={network => handles.setOnline(network === 'online')}
      />
      <Segments
        label="Summarizer"
        options={[
          ['works', 'Works'],
          ['times-out', 'Times out'],
          ['refuses', 'Refuses'],
        ]}
        value={summarizer}
        onChange={handles.setSummarizer}
      />
    </Section>
  );
}

export function Panel({ phone }: { phone: Phone }) {
  async function reset() {
    if (await confirmReset()) await phone.handles.reset();
  }

  return (
    <>
      <header className="panel-row">
        <div>
          <h1>Tearoff preview</h1>
          <p>This panel plays the rest of the phone.</p>
        </div>
        <button className="panel-button" onClick={reset}>
          Reset phone
        </button>
      </header>
      <Photos phone={phone} />
      <HomeScreen phone={phone} />
      <SystemSettings phone={phone} />
      <CalendarEvents phone={phone} />
    </>
  );
}
