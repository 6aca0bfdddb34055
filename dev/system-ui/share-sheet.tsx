import { showDialog } from './dialog';

const DOWNLOAD_GRACE_MS = 60_000;

export async function showShareSheet(file: File) {
  const url = URL.createObjectURL(file);
  const download = Object.assign(document.createElement('a'), { href: url, download: file.name });

  const accepted = await showDialog<boolean>({
    kind: 'sheet',
    title: 'Share',
    onEscape: false,
    render: answer => (
      <>
        <p>
          {file.name} · {Math.ceil(file.size / 1000).toLocaleString('en')} kB
        </p>
        {file.type.startsWith('image/') && <img className="system-shared" src={url} alt="" />}
        <div className="system-actions">
          <button data-testid="system-deny" onClick={() => answer(false)}>
            Close
          </button>
          <button data-testid="system-allow" onClick={() => answer(true)}>
            Download
          </button>
        </div>
      </>
    ),
  });
  if (accepted) download.click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_GRACE_MS);
}
