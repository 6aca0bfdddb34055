import { avatar, each, icon, navBar, statusBar } from './parts';

/** A line starts with > when sent, < when received, and # for a time. */
function line(text: string) {
  const words = text.slice(2);
  if (text.startsWith('#')) return `<small>${words}</small>`;
  return `<div class="bubble ${text.startsWith('>') ? 'mine' : ''}">${words}</div>`;
}

function chat(name: string, hue: number, clock: string, lines: string[]) {
  const contact = `<div class="contact">${avatar(name.replace(/[^A-Z]/g, ''), hue)}${name}</div>`;
  return `${statusBar(clock)}${navBar(contact, 'video')}
    <main class="chat">${each(lines, line)}</main>
    <footer class="soft">${icon('plus')}<div class="field">Message</div></footer>`;
}

export const parcelChat = `<div class="screen" style="--card:#e9e9eb">${chat(
  'Maya Okafor',
  18,
  '9:41',
  [
    '# Yesterday 10:12 PM',
    '> Text me when you get in',
    '< Nearly there',
    '< Made it home, thanks again for the lift',
    '> Any time. Did the parcel turn up?',
    '# Today 9:32 AM',
    '< It went to the locker by the station',
    '< Could you collect it? Pickup code 774120, they hold it until Saturday',
    '> Sure, it is on my way',
    '< You are the best',
    '> Lunch next week?',
    '< Yes! You pick the place',
  ],
)}</div>`;

export const plumberChat = `<div class="screen dark">${chat('Theo Brandt', 205, '7:55', [
  '# Monday 9:15 AM',
  '< The keys are in your mailbox',
  '> Got them, thank you',
  '# Today 7:40 PM',
  '> Hi Theo, the kitchen tap is dripping again',
  '< Sorry about that. Let me ring the plumber',
  '< He can come on Thursday at 8:30 AM. Please call him to confirm: (415) 555-0132',
  '> Thursday works. Do we pay him directly?',
  '< Yes, about $95. Take it off the rent and send me the receipt',
  '< theo.brandt@example.com',
  '> Will do, thanks',
])}</div>`;

export const linkChat = `<div class="screen" style="--page:#efe9df;--card:#fff;--tint:#17804f">${chat(
  'Priya Raman',
  285,
  '12:18',
  [
    '# Yesterday 6:48 PM',
    '> We need a hobby that is not a screen',
    '< Climbing? Choir? Pottery?',
    '> Anything but choir',
    '< Leave it with me',
    '# Today 12:04 PM',
    '< The pottery course has two places left',
    '> The evening one? Count me in',
    '< Sign up by Friday 5 PM<br><a>https://example.com/clay</a>',
    '< Use promo code WHEEL20 for the discount',
    '> In a meeting, will do it tonight',
    '< Bring an apron. Trust me',
  ],
)}</div>`;

export const tripChat = `<div class="screen" style="--card:#e9e9eb">${chat(
  'Jonas Weber',
  150,
  '8:26',
  [
    '# Monday 6:02 PM',
    '< Are we still on for the cabin?',
    '> Of course. Did you hear back from the owner?',
    '< Not yet, she said she would write this week',
    '> Fingers crossed',
    '# Yesterday 1:15 PM',
    '< We got it! Three nights, right by the lake',
    '> Brilliant. How many beds?',
    '< Four, and a sofa for whoever loses at cards',
    '> So that would be you',
    '< Very funny',
    '> What do we owe you?',
    '< Your share is $212.50. Could you send it by next Friday?',
    '> No problem',
    '# Today 8:03 AM',
    '< The address is 27 Heron Lake Road, Pine Hollow, OR 97063',
    '< Door code 4826, check in after 3 PM',
    '> Is there a shop nearby?',
    '< Twenty minutes away, so we should stop on the way up',
    '> We can bring breakfast things and coffee',
    '< Great. Towels are there, but bring boots',
    '> Shall we take one car?',
    '< Mine has the roof box, so yes',
    '> Then the playlist is mine',
    '< We will see about that',
    '> See you soon',
    '< Counting the days',
  ],
)}</div>`;
