import type { Task } from '@/domain/task';
import { shorten } from '@/domain/text-edit';

const QUOTE_LIMIT = 60;

/** Names a task inside a sentence. */
export function quotedTitle({ title }: Task): string {
  return `“${shorten(title, QUOTE_LIMIT)}”`;
}
