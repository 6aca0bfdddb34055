// Serves or builds the preview. Further arguments, such as --port, go to Expo.
import { spawn } from 'node:child_process';
import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));
const require = createRequire(import.meta.url);
const folderOf = name => dirname(require.resolve(`${name}/package.json`));

/** tesseract.js would fetch these from a CDN. */
function copyRecognizerFiles() {
  const target = join(root, 'dev/public/ocr');
  const cores = folderOf('tesseract.js-core');
  const files = [
    join(folderOf('tesseract.js'), 'dist/worker.min.js'),
    join(folderOf('@tesseract.js-data/eng'), '4.0.0_best_int/eng.traineddata.gz'),
    ...readdirSync(cores)
      .filter(name => name.endsWith('lstm.wasm.js'))
      .map(name => join(cores, name)),
  ];
  mkdirSync(target, { recursive: true });
  for (const file of files) copyFileSync(file, join(target, basename(file)));
}

const [command, ...extra] = process.argv.slice(2);
const expoArguments = new Map([
  ['start', ['start', 'dev', '--web', '--localhost', ...extra]],
  ['build', ['export', '--platform', 'web', ...extra, '--output-dir', 'dist', 'dev']],
]).get(command);

if (!expoArguments) {
  console.error('Usage: node dev/scripts/preview.mjs start|build [Expo options]');
  process.exit(2);
}

copyRecognizerFiles();
const cli = join(folderOf('expo'), require('expo/package.json').bin.expo);
const expo = spawn(process.execPath, [cli, ...expoArguments], {
  // From dev/, the build would lack the app's Tailwind classes.
  cwd: root,
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', code => process.exit(code ?? 1));
