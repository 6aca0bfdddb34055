/* Grey and blue, so that what the phone shows is never taken for the app's own. */
:root {
  --system-font: -apple-system, BlinkMacSystemFont, Inter, 'Segoe UI', Roboto, Arial, sans-serif;
  --system-surface: #f2f2f7;
  --system-blue: #0062cc;
}
@media (prefers-color-scheme: dark) {
  :root {
    --system-surface: #242428;
    --system-blue: #64aeff;
  }
}

.system-dialog,
.system-notice {
  background: var(--system-surface);
  color: var(--ink);
  font: 14px/1.35 var(--system-font);
  overflow-wrap: anywhere;
}
.system-dialog {
  text-align: center;
}
.system-dialog::backdrop {
  background: #0007;
}
.system-dialog h2 {
  padding: 20px 16px 4px;
  font-size: 17px;
  font-weight: 600;
  text-wrap: balance;
}
.system-dialog p {
  padding: 0 16px 16px;
}
.system-dialog button {
  min-height: 46px;
  color: var(--system-blue);
  font-size: 17px;
}
.system-dialog button:active {
  opacity: 0.6;
}
.system-dialog button:focus-visible {
  outline: 2px solid var(--system-blue);
  outline-offset: 2px;
}

.system-alert {
  width: 280px;
  border-radius: 14px;
}
.system-alert button {
  display: block;
  width: 100%;
  border-top: 1px solid #8885;
}
.system-alert button:focus-visible {
  outline-offset: -6px;
}
.system-previews {
  display: flex;
  justify-content: center;
  gap: 6px;
  padding-bottom: 16px;
}
.system-previews img,
.system-photo-grid img {
  aspect-ratio: 3 / 4;
  border-radius: 6px;
  object-fit: cover;
  object-position: top;
  background: #8883;
}
.system-previews img {
  width: 72px;
}
.system-previews ~ button:last-child {
  color: var(--danger);
}

.system-dialog.system-sheet {
  width: 100%;
  max-width: 480px;
  margin-bottom: 0;
  padding: 0 16px 20px;
  border-radius: 14px 14px 0 0;
}
.system-actions {
  display: flex;
  gap: 10px;
  padding-top: 16px;
}
.system-actions button {
  flex: 1;
  border-radius: 12px;
  background: var(--card);
}
.system-actions button:last-child {
  background: #0062cc;
  color: #fff;
  font-weight: 600;
}
.system-shared {
  max-height: 40vh;
  margin: auto;
  border-radius: 10px;
}

.system-photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
  max-height: 60vh;
  overflow-y: auto;
}
.system-photo-grid label {
  position: relative;
  cursor: pointer;
}
.system-photo-grid img {
  width: 100%;
}
.system-photo-grid input {
  position: absolute;
  right: 6px;
  bottom: 6px;
  width: 24px;
  height: 24px;
}
.system-photo-grid button {
  grid-column: 1 / -1;
}

.system-segments {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
  padding: 6px 0;
  text-align: left;
}
.system-segments > div {
  display: flex;
  flex: 0 1 288px;
  padding: 2px;
  border-radius: 10px;
  background: #8883;
}
.system-sheet .system-segments > div {
  flex-basis: 100%;
  line-height: 32px;
}
.system-segments label {
  position: relative;
  flex: 1;
  padding: 6px 0;
  border-radius: 8px;
  text-align: center;
}
.system-segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.system-segments label:has(:checked) {
  background: var(--card);
  box-shadow: 0 1px 3px #0003;
  font-weight: 600;
}
.system-segments label:has(:focus-visible) {
  outline: 2px solid var(--system-blue);
}

.system-notice {
  inset: 8px 8px auto;
  width: auto;
  padding: 12px 16px;
  border-radius: 16px;
  box-shadow: 0 6px 24px #0004;
  pointer-events: none;
}
.system-notice b {
  display: block;
}

input.system-date-field {
  min-height: 44px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--chip);
  color: var(--ink);
  font: 15px var(--system-font);
}
