import type { LocalTime } from '../local-time';
import type { DetailContext } from './detail';
import { findDetails } from './find-details';

interface GistOptions {
  title: string;
  formatDay(time: LocalTime): string;
  dueIsSet: boolean;
}

/** One line that tells what the title and the due date leave out. */
export function gistOf(text: string, context: DetailContext, options: GistOptions): string {
  const parts = findDetails(text, context)
    .filter(detail => !options.title.includes(detail.text))
    .filter(detail => detail.kind !== 'date' || !options.dueIsSet)
    .map(detail =>
      detail.kind === 'date' ? `due ${options.formatDay(detail.value)}` : detail.text,
    );
  return parts.slice(0, 3).join(' · ') || (text.split('\n')[1] ?? '');
}
