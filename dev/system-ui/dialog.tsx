import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

interface DialogOptions<Answer> {
  kind: 'alert' | 'sheet';
  title: string;
  onEscape: Answer;
  render(answer: (value: Answer) => void): ReactNode;
}

/** A modal `<dialog>` lies above the app's own modals and takes the keyboard from them. */
export function showDialog<Answer>(options: DialogOptions<Answer>): Promise<Answer> {
  const { kind, title, onEscape, render } = options;
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  dialog.className = `system-dialog system-${kind}`;
  dialog.setAttribute('aria-label', title);
  if (kind === 'alert') dialog.setAttribute('role', 'alertdialog');

  return new Promise(resolve => {
    function answer(value: Answer) {
      dialog.onclose = null;
      dialog.close();
      dialog.remove();
      queueMicrotask(() => root.unmount());
      resolve(value);
    }

    // The app's modals close when Escape is released, so that event must end here.
    dialog.onkeydown = event => {
      if (event.key === 'Escape') event.preventDefault();
    };
    dialog.onkeyup = event => {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      answer(onEscape);
    };
    dialog.onclose = () => answer(onEscape);

    root.render(
      <div ref={content => void (content && dialog.showModal())}>
        <h2>{title}</h2>
        {render(answer)}
      </div>,
    );
  });
}
