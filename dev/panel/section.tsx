import type { ReactNode } from 'react';

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: Props) {
  return (
    <section aria-label={title}>
      <div className="panel-row">
        <h2>{title}</h2>
        {note && <p>{note}</p>}
      </div>
      {children}
    </section>
  );
}
