import type { ReactNode } from 'react';
import type { CalendarAccess } from '@/native/calendar';
import type { PhotoAccess } from '@/native/photo-library';
import { showDialog } from './dialog';

type Choice<Answer> = [label: string, answer: Answer];
type Choices<Answer> = { allow: Choice<Answer>; limit?: Choice<Answer>; deny: Choice<Answer> };

function ask<Answer>(title: string, body: ReactNode, choices: Choices<Answer>): Promise<Answer> {
  return showDialog({
    kind: 'alert',
    title,
    onEscape: choices.deny[1],
    render: answer => (
      <>
        {body}
        {Object.entries(choices).map(([name, [label, value]]) => (
          <button key={name} data-testid={`system-${name}`} onClick={() => answer(value)}>
            {label}
          </button>
        ))}
      </>
    ),
  });
}

export function askPhotoAccess() {
  return ask<PhotoAccess>(
    '“Tearoff” would like to access your photo library',
    <p>It looks for your screenshots, which stay on this phone.</p>,
    {
      allow: ['Allow Full Access', 'full'],
      limit: ['Limit Access…', 'limited'],
      deny: ["Don't Allow", 'denied'],
    },
  );
}

export function askCalendarAccess() {
  return ask<CalendarAccess>(
    '“Tearoff” would like full access to your calendar',
    <p>It adds and removes the events that you ask for.</p>,
    { allow: ['Allow Full Access', 'granted'], deny: ["Don't Allow", 'denied'] },
  );
}

export function confirmDeletion(count: number, previews: string[], recoverable: boolean) {
  const [photos, they] =
    count === 1 ? ['this photo', 'It'] : [`${count.toLocaleString('en')} photos`, 'They'];
  return ask(
    `Allow “Tearoff” to delete ${photos}?`,
    <>
      <p>
        {they} will be {recoverable ? 'in Recently Deleted for 30 days' : 'gone for good'}.
      </p>
      <div className="system-previews">
        {previews.map((url, index) => (
          <img key={index} src={url} alt="" />
        ))}
      </div>
    </>,
    // Refusal comes first and so has the focus: a stray Enter deletes nothing.
    { deny: ["Don't Allow", false], allow: ['Delete', true] },
  );
}

export function confirmReset() {
  return ask(
    'Reset this phone?',
    <p>Its tasks, events and added screenshots are erased, as for a fresh install.</p>,
    { deny: ['Cancel', false], allow: ['Reset', true] },
  );
}
