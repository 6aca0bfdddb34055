const SCREENSHOT = new RegExp(
  [
    'screen[ _-]?(shot|cap)',
    '截屏|截图|截圖',
    'スクリーンショット',
    '스크린샷',
    'скриншот|снимок[ _-]экрана',
    'bildschirmfoto',
    'capturas?[ _-]de[ _-](pantalla|tela|ecr)',
    'captures?[ _-]d.?[ée]cran',
  ].join('|'),
  'i',
);

/** Android hides a file that is unfinished (`.pending-`) or in the bin (`.trashed-`) by its name. */
const HIDDEN_OR_RECORDING = /^\.|^screen[ _-]?record/i;

/** Android doesn't flag screenshots, and each maker has its own folder, so the path decides. */
export function isScreenshotPath(path: string): boolean {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return SCREENSHOT.test(path) && !HIDDEN_OR_RECORDING.test(name);
}
