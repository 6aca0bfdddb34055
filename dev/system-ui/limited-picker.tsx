import { useState } from 'react';
import type { CameraRoll } from '../phone/camera-roll';
import { showDialog } from './dialog';

const PAGE_SIZE = 60;

interface Props {
  roll: CameraRoll;
  sharedIds: Set<string>;
  onDone(assetIds: Set<string>): void;
}

function LimitedPicker({ roll, sharedIds, onDone }: Props) {
  const [chosen, setChosen] = useState(sharedIds);
  const [shown, setShown] = useState(PAGE_SIZE);
  const photos = roll.all();

  function toggle(assetId: string) {
    const next = new Set(chosen);
    if (!next.delete(assetId)) next.add(assetId);
    setChosen(next);
  }

  return (
    <>
      <p>{photos.length > 0 ? 'Tearoff sees only what you select.' : 'The library is empty.'}</p>
      <div className="system-photo-grid">
        {photos.slice(0, shown).map(photo => (
          <label key={photo.assetId}>
            <img src={roll.urlOf(photo)} alt={photo.fileName} loading="lazy" />
            <input
              type="checkbox"
              data-testid={`system-photo-${photo.assetId}`}
              checked={chosen.has(photo.assetId)}
              onChange={() => toggle(photo.assetId)}
            />
          </label>
        ))}
        {photos.length > shown && (
          <button onClick={() => setShown(shown + PAGE_SIZE)}>Show older</button>
        )}
      </div>
      <div className="system-actions">
        <button data-testid="system-deny" onClick={() => onDone(sharedIds)}>
          Cancel
        </button>
        <button data-testid="system-allow" onClick={() => onDone(chosen)}>
          Done
        </button>
      </div>
    </>
  );
}

export function chooseSharedPhotos(roll: CameraRoll, sharedIds: Set<string>) {
  return showDialog({
    kind: 'sheet',
    title: 'Select photos',
    onEscape: sharedIds,
    render: answer => <LimitedPicker roll={roll} sharedIds={sharedIds} onDone={answer} />,
  });
}
