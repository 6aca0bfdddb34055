import { useStore } from 'zustand';
import type { CalendarAccess } from '@/native/calendar';
import type { PhotoAccess } from '@/native/photo-library';
import type { PhoneCalendar } from '../stand-ins/calendar';
import type { PhonePhotos } from '../stand-ins/photo-library';
import { showDialog } from './dialog';
import { Segments } from './segments';

interface Props {
  photos: PhonePhotos;
  calendar: PhoneCalendar;
  onPhotoAccess(access: PhotoAccess): void;
  onCalendarAccess(access: CalendarAccess): void;
}

export function AccessSettings({ photos, calendar, onPhotoAccess, onCalendarAccess }: Props) {
  return (
    <>
      <Segments
        label="Photo access"
        options={[
          ['undetermined', 'Ask'],
          ['full', 'Full'],
          ['limited', 'Limited'],
          ['denied', 'Denied'],
        ]}
        value={useStore(photos.state).access}
        onChange={onPhotoAccess}
      />
      <Segments
        label="Calendar access"
        options={[
          ['undetermined', 'Ask'],
          ['granted', 'Full'],
          ['denied', 'Denied'],
        ]}
        value={useStore(calendar.state).access}
        onChange={onCalendarAccess}
      />
    </>
  );
}

export function showSystemSettings(photos: PhonePhotos, calendar: PhoneCalendar) {
  return showDialog<void>({
    kind: 'sheet',
    title: 'System settings',
    onEscape: undefined,
    render: close => (
      <>
        <p>Choose what Tearoff may use.</p>
        <AccessSettings
          photos={photos}
          calendar={calendar}
          onPhotoAccess={access => photos.state.save({ access })}
          onCalendarAccess={access => calendar.state.save({ access })}
        />
        <div className="system-actions">
          <button data-testid="system-allow" onClick={() => close()}>
            Back to Tearoff
          </button>
        </div>
      </>
    ),
  });
}
