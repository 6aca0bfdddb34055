const ICONS = {
  back: 'M15 4l-8 8 8 8',
  next: 'M9 6l6 6-6 6',
  plus: 'M12 5v14M5 12h14',
  check: 'M5 13l4 4L19 7',
  more: 'M5 12h.5M12 12h.5M19 12h.5',
  video: 'M3 7h12v10H3zM15 11l6-3v8l-6-3',
  share: 'M12 15V3M8 7l4-4 4 4M7 11H5v10h14V11h-2',
  home: 'M4 11l8-7 8 7v9h-5v-6H9v6H4z',
  page: 'M6 3h12v18H6zM9 8h6M9 12h6M9 16h3',
  chart: 'M5 20v-7M12 20V5M19 20V9',
  person: 'M12 4a4 4 0 100 8 4 4 0 000-8M4 21c1-7 15-7 16 0',
  pin: 'M12 22s7-7 7-12A7 7 0 005 10c0 5 7 12 7 12M12 8a2 2 0 100 4 2 2 0 000-4',
  box: 'M3 7l9-4 9 4v10l-9 4-9-4zM3 7l9 4 9-4M12 11v10',
  bin: 'M4 7h16M9 7V4h6v3M6 7l1 14h10l1-14',
};

type IconName = keyof typeof ICONS;

export const icon = (name: IconName) =>
  `<svg class="icon" viewBox="0 0 24 24"><path d="${ICONS[name]}"/></svg>`;

export const each = <Item>(items: Item[], draw: (item: Item, index: number) => string) =>
  items.map(draw).join('');

/** A fixed scatter from 0 to 1, so that drawing again gives the same pictures. */
const scatter = (count: number, seed: number) =>
  Array.from({ length: count }, (_, index) => Math.abs(Math.sin(seed + index * 12.99) * 43758) % 1);

export const statusBar = (clock: string) => `
  <div class="status"><b>${clock}</b>
    <svg width="78" height="13" fill="currentColor">
      ${each([4, 6, 9, 12], (height, bar) => `<rect x="${bar * 5}" y="${12.5 - height}" width="3.2" height="${height}" rx="1"/>`)}
      <path d="M26 5a11 11 0 0115 0M29 8.4a6.6 6.6 0 019 0" fill="none" stroke="currentColor" stroke-width="2.1"/>
      <path d="M31 10.4a3.6 3.6 0 015 0L33.5 13z"/>
      <rect x="49.5" y=".5" width="24" height="12" rx="3.8" fill="none" stroke="currentColor" opacity=".4"/>
      <rect x="51.5" y="2.5" width="15" height="8" rx="2"/><rect x="75" y="4.5" width="1.5" height="4" opacity=".4"/>
    </svg>
  </div>`;

export const navBar = (title: string, action: IconName = 'share') =>
  `<div class="nav">${icon('back')}<b>${title}</b>${icon(action)}</div>`;

export const tabBar = (selected: string, tabs: Record<string, IconName>) => `
  <footer class="tabs">${each(
    Object.entries(tabs),
    ([label, name]) =>
      `<div class="${label === selected ? 'tint' : 'soft'}">${icon(name)}${label}</div>`,
  )}</footer>`;

export const addressBar = (host: string) => `<footer><div class="address">${host}</div></footer>`;

export const avatar = (initials: string, hue: number) =>
  `<div class="avatar" style="background:linear-gradient(hsl(${hue} 60% 62%),hsl(${hue} 55% 42%))">${initials}</div>`;

export const rows = (values: Record<string, string>) =>
  each(
    Object.entries(values),
    ([label, value]) => `<div class="row"><span>${label}</span><b>${value}</b></div>`,
  );

export const barcode = () =>
  `<div class="barcode">${each(scatter(89, 3), width => `<i style="flex:${Math.ceil(width * 3)}"></i>`)}</div>`;

function ridge(top: number, seed: number, color: string) {
  const heights = scatter(40, seed).map(
    (bump, x) => top + bump * 9 + Math.sin(x / 4 + seed) * 26 + Math.sin(x / 1.7) * 7,
  );
  return `<path fill="${color}" d="M0 844${each(heights, (y, x) => `L${x * 10} ${y}`)}V844"/>`;
}

const pine = (x: number, y: number, size: number) =>
  `<path fill="#141a2e" transform="translate(${x} ${y}) scale(${size})" d="M0-60l8 18h-4l10 19h-6l11 23H2v30h-4V0h-17l11-23h-6l10-19h-4z"/>`;

export const landscape = (height: number, hueShift = 0) => `
  <svg width="100%" height="${height}" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice" style="display:block;flex:none;filter:hue-rotate(${hueShift}deg)">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#39508f"/><stop offset=".3" stop-color="#d9849a"/><stop offset=".5" stop-color="#ffcf8a"/></linearGradient>
    <rect width="390" height="844" fill="url(#sky)"/>
    <circle cx="262" cy="384" r="70" fill="#ffe9b8" style="filter:blur(24px)"/><circle cx="262" cy="384" r="28" fill="#fff8e3"/>
    ${each(['#c98d9b', '#97729a', '#655a8a', '#3c4169', '#202845'], (color, layer) => ridge(420 + layer * 68, layer * 2 + 1, color))}
    ${each(scatter(22, 8), (size, index) => pine(index * 19, 846, 0.9 + size * 1.3))}
  </svg>`;

export const streetMap = () => `
  <svg width="390" height="520" style="position:absolute;z-index:-1;background:#eeebe3">
    <g transform="rotate(-14 195 260)">
      <path d="M20 110h140v140H20z" fill="#c5e3b4"/>
      ${each(scatter(10, 1), (width, n) => `<path d="M${n * 70 - 120} -80v700M-90 ${n * 70 - 30}h600" stroke="#fff" stroke-width="${5 + width * 6}"/>`)}
      <path d="M-90 320h600" stroke="#fbd784" stroke-width="13"/>
    </g>
    <path d="M420 40C280 160 400 330 270 540" fill="none" stroke="#a5d3f2" stroke-width="52"/>
    <path d="M190 280s20-22 20-36a20 20 0 00-40 0c0 14 20 36 20 36" fill="#e5443b"/><circle cx="190" cy="244" r="7" fill="#fff"/>
  </svg>`;
