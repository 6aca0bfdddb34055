// Fails if a phone bundle holds anything that exists only for the preview or the tests.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const TOOLING =
  /^\/(dev|test|e2e|bench)\/|node_modules\/(tesseract\.js|react-native-web|idb-keyval)\//;

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const sources = readdirSync(folder)
    .filter(name => name.endsWith('.map'))
    .flatMap(name => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources);

  assert.ok(sources.includes('/app/root.tsx'), `The ${platform} bundle lacks the app`);
  assert.deepEqual(
    sources.filter(source => TOOLING.test(source)),
    [],
  );
  console.log(`${platform} bundle: ${sources.length} modules, none from the tooling`);
}
