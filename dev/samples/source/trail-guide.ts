import { addressBar, avatar, each, landscape, rows, statusBar } from './parts';

const STAGES = {
  'Mill Bridge to Fern Hut':
    'The path leaves the village behind the old mill and climbs gently through beech woods. Fill your bottles at the second stream.',
  'Over Raven Pass':
    'Start early, as cloud gathers by noon. The last hour is loose stone, and the cairns are easier to follow than the paint marks.',
  'The three lakes':
    'A short day with time for a swim. The middle lake is the warmest, and its north shore has flat ground for a tent.',
  'Along the high ridge':
    'The finest stretch, and the most exposed. In strong wind take the forest road, which meets the trail again at the chapel.',
  'Down to Slate Valley':
    'Poles will spare your knees here. The farm at the bottom sells bread and cheese, and takes cash only.',
  'The waterfall steps':
    'Some four hundred steps are cut beside the falls. They are always wet, so keep a hand on the cable.',
  'Across Heather Moor':
    'Wide, quiet and boggy after rain. Stay on the boards, and look out for curlews nesting beside them.',
  'Out to the coast':
    'You will smell the sea before you see it. The trail ends at the harbour wall, a short walk from the bus home.',
};

const PERMIT = `
  <div class="card" style="background:#fff3d6">
    <h2>Book hut permits by 30 June</h2><span>They cost $48.00 each and sell out fast.</span>
    <a>trails.example.com/permits</a>
  </div>`;

const stage = ([title, text]: [string, string], index: number) => `
  <h2>Day ${index + 1}: ${title}</h2>
  <div class="picture">${landscape(220, 330 - index * 24)}</div><p>${text}</p>
  <div class="card">${rows({ Distance: `${11 + ((index * 5) % 9)} km`, Climb: `${320 + ((index * 470) % 700)} m` })}</div>
  ${index === 4 ? PERMIT : ''}`;

export const trailGuide = `
  <div class="screen">
    ${statusBar('10:52')}
    <main class="article">
      <b style="color:#b4451f">Far Afield</b><h1>Walking the Greystone Trail in eight days</h1>
      <div class="beside">${avatar('FA', 20)}<div><b>Route guides</b><small>6 minute read</small></div></div>
      ${each(Object.entries(STAGES), stage)}
    </main>
    ${addressBar('trails.example.com')}
  </div>`;
