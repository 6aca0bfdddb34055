const TASK_LINK = /^tearoff:\/\/tasks?(?:\/([^/?#]*))?(?:[/?#]|$)/i;

/** Where a link leads: a task, or the Tasks tab if it names none. Null for any other link. */
export function parseAppLink(url: string): { taskId: string | null } | null {
  const match = TASK_LINK.exec(url);
  return match && { taskId: match[1] || null };
}
