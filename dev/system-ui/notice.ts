const SHOWN_MS = 4000;

/** A banner, like a notification, that takes no taps. */
export function showNotice(heading: string, detail: string) {
  document.querySelector('.system-notice')?.remove();
  const notice = document.body.appendChild(document.createElement('output'));
  notice.className = 'system-notice';
  notice.popover = 'manual';
  notice.dataset.testid = 'system-notice';
  notice.append(Object.assign(document.createElement('b'), { textContent: heading }), ' ', detail);
  notice.showPopover();
  setTimeout(() => notice.remove(), SHOWN_MS);
}
