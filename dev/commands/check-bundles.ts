import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const REQUIRED_SOURCE = 'src/platform/phone/ble-transport.ts';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|tests)\/|node_modules\/(react-native-web|react-dom|canvaskit-wasm|better-sqlite3)\//;

/** Lists the source files of the exported bundle, from its source map. */
function readSources(platform: string): string[] {
  const directory = join(BUNDLE_DIRECTORY, platform);

  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(
      fileName =>
        (
          JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as {
            sources: string[];
          }
        ).sources
    );
}

for (const platform of ['android', 'ios']) {
  const sources = readSources(platform);
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source)
  );

  if (!sources.some(source => source.replace(/^\//, '') === REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}.`);
  }

  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${forbiddenSources.join(', ')}`
    );
  }

  console.log(
    `${platform}: ${sources.length} modules, none of them development code`
  );
}
