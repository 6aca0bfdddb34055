import { isScreenshotPath } from './screenshot-path';

describe.each(['file:///storage/emulated/0/', 'file:///storage/1A2B-3C4D/'])('on %s', volume => {
  test.each([
    'Pictures/Screenshots/a.png',
    'DCIM/Screenshots/Screenshot_20270504_094100_Chrome.jpg',
    'DCIM/Screenshots/Screenshot_20270504_094100_Screen recorder.jpg',
    'Screenshots/x.jpg',
    'Pictures/Screenshots/Maps/1.png',
    'Pictures/SCREENSHOTS/100% #1?.png',
    'Pictures/ScreenCapture/1.png',
    'Download/screenshot-2.webp',
    'Download/Screen Shot 2027-05-04.png',
    'Download/screen_shot.png',
    '截屏/1.jpg',
    'Pictures/截图/1.jpg',
    'Pictures/Скриншоты/1.jpg',
    'Pictures/Capturas de pantalla/1.jpg',
    'Download/Capture d’écran 1.png',
  ])('%s is a screenshot', path => expect(isScreenshotPath(volume + path)).toBe(true));

  test.each([
    'DCIM/Camera/IMG_1.jpg',
    'Pictures/Lock screen/1.jpg',
    'DCIM/Screen recordings/Screen_Recording_20270504.mp4',
    'Pictures/Screenshots/Screenrecorder-2027-05-04.gif',
    'Pictures/Screenshots/.pending-1809423660-Screenshot_1.png',
    'Pictures/Screenshots/.trashed-1809423660-Screenshot_1.png',
  ])('%s is not', path => expect(isScreenshotPath(volume + path)).toBe(false));
});
