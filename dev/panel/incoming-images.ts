import type { PhoneHandles } from '../phone/start-phone';
import { showNotice } from '../system-ui/notice';

export async function addImageFiles(phone: PhoneHandles, files: File[]) {
  const isImage = (file: File) => file.type.startsWith('image/');
  const refused = files.filter(file => !isImage(file)).map(file => file.name);
  if (refused.length > 0) showNotice('Not an image, so not added:', refused.join(', '));

  const shots = files
    .filter(isImage)
    .map(file => ({ url: URL.createObjectURL(file), fileName: file.name }));
  if (shots.length > 0) await phone.addScreenshots(shots);
  for (const { url } of shots) URL.revokeObjectURL(url);
}

/** An image dropped or pasted anywhere on the page becomes a screenshot. Text is left alone. */
export function acceptDroppedImages() {
  function take(event: Event, transfer: DataTransfer | null) {
    if (!transfer?.files.length) return;
    event.preventDefault();
    if (window.phone) void addImageFiles(window.phone, Array.from(transfer.files));
  }

  document.addEventListener('dragover', event => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  document.addEventListener('drop', event => take(event, event.dataTransfer));
  document.addEventListener('paste', event => take(event, event.clipboardData));
}
