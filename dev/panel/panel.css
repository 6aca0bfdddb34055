.desk {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: clamp(12px, 10vw - 60px, 56px);
  padding: 0 12px;
  color: var(--ink);
  font: 14px/1.4 var(--system-font);
}
.desk-phone {
  position: relative;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(784px, 100vh - 100px);
  padding: 38px 0 22px;
  overflow: hidden;
  border: 8px solid #0b0b10;
  border-radius: 48px;
  background: var(--background);
  box-shadow:
    0 0 0 1.5px #4a4a58,
    0 20px 50px #0003;
}
.desk-phone::before,
.desk-phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 12px;
}
.desk-phone::before {
  top: 8px;
  width: 96px;
  height: 24px;
  background: #000;
}
.desk-phone::after {
  bottom: 8px;
  width: 124px;
  height: 5px;
  background: var(--ink);
}
.desk-phone iframe {
  width: 100%;
  height: 100%;
}

.panel {
  display: grid;
  flex: 0 1 500px;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  min-width: 0;
  max-height: 100vh;
  padding: 16px 4px;
  overflow-y: auto;
}
.panel h1 {
  font-size: 22px;
  font-weight: 700;
}
.panel h2 {
  font-size: 15px;
  font-weight: 600;
}
.panel p {
  color: var(--secondary);
}
.panel section {
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--card);
}
.panel section > :first-child {
  margin-bottom: 8px;
}
.panel li {
  margin-top: 10px;
  padding-left: 10px;
  border-left: 3px solid var(--accent);
}
.panel li div {
  flex: 1;
  overflow-wrap: anywhere;
}
.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
}
.panel-drop {
  padding: 10px 10px 10px 14px;
  border: 1.5px dashed #8886;
  border-radius: 14px;
}
.panel .panel-button {
  min-height: 44px;
  padding: 0 18px;
  border-radius: 22px;
  background: var(--chip);
  font-weight: 600;
}
.panel .panel-primary {
  background: var(--accent);
  color: var(--on-fill);
}
.panel button:active {
  opacity: 0.75;
}
.panel button:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: 2px;
}

.panel-wallpaper {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 14px;
  padding: 14px;
  border-radius: 14px;
  background: linear-gradient(135deg, var(--accent), var(--accent-muted));
}
.panel .widget {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 132px;
  padding: 12px;
  border-radius: 22px;
  background: var(--card);
  font-weight: 600;
  text-align: left;
}
.widget-small {
  flex-direction: column;
  width: 132px;
}
.panel .widget-medium {
  gap: 12px;
  width: 282px;
  font-size: 16px;
}
.widget img {
  min-height: 0;
  border-radius: 10px;
  background: var(--chip);
  object-fit: contain;
}
.widget-small img {
  flex: 1;
  width: 100%;
}
.widget-medium img {
  flex: none;
  width: 50%;
  height: 100%;
}
.widget-medium img + span {
  flex: 1;
  -webkit-line-clamp: 4;
}
.widget span {
  display: -webkit-box;
  flex: none;
  max-width: 100%;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.widget svg {
  width: 40px;
  border-radius: 50%;
  background: var(--accent-muted);
  fill: none;
  stroke: var(--accent-ink);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (max-width: 699.98px) {
  .desk {
    padding: 0;
  }
  .desk-phone {
    width: 100%;
    height: 100%;
    padding: 0;
    border: 0;
    border-radius: 0;
  }
  .panel,
  .desk-phone::before,
  .desk-phone::after {
    display: none;
  }
}
