import {
  avatar,
  barcode,
  each,
  icon,
  landscape,
  navBar,
  rows,
  statusBar,
  streetMap,
  tabBar,
} from './parts';

export const waterBill = `
  <div class="screen grouped" style="--tint:#0b7a6e">
    <div class="brand">${statusBar('8:12')}${navBar('Northwind Water')}</div>
    <main>
      <div class="card">
        <h2>Invoice due 12 May</h2><div class="huge">$84.20</div>
        <span class="soft">Reference NW-20481</span><a>example.com/pay</a>
      </div>
      <div class="button">Pay now</div>
      <div class="card">${rows({ 'Water used': '$46.80', Wastewater: '$21.40', 'Standing charge': '$12.00', Tax: '$4.00' })}</div>
      <div class="card"><b>Your last six bills</b>
        <svg height="84" width="326" fill="#0b7a6e">${each([52, 66, 80, 58, 48, 70], (height, n) => `<rect x="${n * 57}" y="${84 - height}" width="40" height="${height}" rx="6" opacity="${n === 5 ? 1 : 0.25}"/>`)}</svg>
      </div>
    </main>
    ${tabBar('Bills', { Home: 'home', Bills: 'page', Usage: 'chart', Account: 'person' })}
  </div>`;

export const pickupCode = `
  <div class="screen dark" style="--page:#101014;--tint:#ffc533">
    ${statusBar('5:47')}${navBar('Parcel Point', 'more')}
    <main>
      <h1>Ready to collect</h1>
      <div class="card centred">
        <span class="soft">Pickup code</span><h1 class="tint">830914</h1>Collect by Sunday 9 PM
      </div>
      <div class="card"><div class="beside">${icon('pin')}<div><b>Corner Market, locker 14</b><small>92 Juniper Avenue</small></div></div></div>
      <div class="card" style="gap:16px">
        ${each(
          Object.entries({
            'Placed in the locker': 'Corner Market',
            'Out for delivery': 'Eastside depot',
            'Handed to the carrier': 'Fernhill Books',
          }),
          ([step, place]) =>
            `<div class="beside"><span class="tint">${icon('check')}</span><div>${step}<small>${place}</small></div></div>`,
        )}
      </div>
      <div class="card">${rows({ 'Tracking number': 'PP48207731' })}</div>
    </main>
    ${tabBar('Parcels', { Parcels: 'box', Send: 'plus', Lockers: 'pin', Profile: 'person' })}
  </div>`;

export const concertTicket = `
  <div class="screen grouped" style="--page:linear-gradient(160deg,#e4602f,#8d1d5c 70%);--card:#fff8ec;--line:#e3d6bf">
    <div style="color:#fff">${statusBar('9:03')}${navBar('Your ticket')}</div>
    <main>
      <svg height="116" width="358" fill="#ffd9a0">${each([3, 5, 9, 6, 11, 8, 4, 7, 10, 5, 8, 3, 6], (level, n) => `<rect x="${28 + n * 24}" y="${58 - level * 5}" width="13" height="${level * 10}" rx="6.5"/>`)}</svg>
      <div class="card" style="padding:22px">
        <h1>Harbour Jazz Night</h1><b>21 May at 7:30 PM</b>
        <span>418 Alder Street, Portland, OR 97204</span>
        <hr style="margin:14px 0;border:0;border-top:2px dashed var(--line)">
        ${rows({ Venue: 'The Boathouse', Seat: 'Row F, seat 12', 'Booking code': 'HJ7K42' })}
        ${barcode()}<small class="centred">Show this at the door</small>
      </div>
      <div class="button" style="background:#1a1016">Add to wallet</div>
    </main>
  </div>`;

export const dentistEmail = `
  <div class="screen">
    ${statusBar('2:26')}<div class="tint">${navBar('Inbox', 'bin')}</div>
    <main style="gap:18px">
      <h1>Please confirm your appointment</h1>
      <div class="beside">${avatar('WD', 190)}<div><b>Willow Dental</b><small>frontdesk@example.com</small></div></div>
      <p>Hello Sam,</p><p>It has been six months, so we have kept a time for your check-up.</p>
      <div class="card" style="background:#e7f3fb">
        <h2>Check-up with Dr. Amari</h2><b>Next Tuesday at 10:15 AM</b>
        <span>56 Willow Lane, Suite 3</span><span>Call <a>(503) 555-0147</a> to confirm</span>
      </div>
      <p>Please come ten minutes early and bring your insurance card. If the time does not suit you, let us know a day ahead.</p>
      <p>Kind regards,<br>The team at Willow Dental</p>
    </main>
    <footer><div class="address">Reply</div><div class="address">Forward</div></footer>
  </div>`;

export const flight = `
  <div class="screen dark" style="--page:#0b1730;--card:#172a4f;--line:#2f4470;--soft:#a9b8d8;--tint:#3572f0">
    ${statusBar('6:34')}${navBar('Larkspur Air', 'more')}
    <main>
      <h1>Your trip to Denver</h1>
      <div class="card"><div class="row">
        <div><div class="huge">PDX</div><small>Portland</small></div>${icon('next')}
        <div style="text-align:right"><div class="huge">DEN</div><small>Denver</small></div>
      </div></div>
      <div class="card"><h2>Check in tomorrow at 7:05 AM</h2><span>Confirmation code QX7R2M</span></div>
      <div class="card">${rows({ Passenger: 'Sam Rivera', Flight: 'LK 482', Seat: '14C', Bags: 'One carry-on' })}</div>
      <div class="button">Add a checked bag</div>
    </main>
    ${tabBar('Trips', { Home: 'home', Book: 'plus', Trips: 'page', Account: 'person' })}
  </div>`;

export const place = `
  <div class="screen">
    ${streetMap()}${statusBar('11:09')}
    <main style="margin-top:410px;padding-top:26px;border-radius:18px 18px 0 0;background:#fff;box-shadow:0 -2px 14px #0002">
      <div><h1>Spoke Bike Repair</h1><small>Bicycle shop, open until 6 PM</small></div>
      <div class="button">Directions</div>
      <div class="card" style="gap:12px">
        <div><small>Address</small>1250 Foundry Road, Portland, OR 97209</div>
        <div><small>Phone</small><a>(503) 555-0186</a></div>
        <div><small>Website</small><a>spoke.example.com</a></div>
      </div>
    </main>
  </div>`;

export const sunset = landscape(844);
