// Metro cannot import an SVG file as text, so the app reads the illustrations from one JSON file.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const SOURCE_DIRECTORY = 'assets/illustrations';
const OUTPUT_PATH = 'src/components/ui/illustrationSources.json';

const sources = readdirSync(SOURCE_DIRECTORY)
  .sort()
  .map((fileName) => [
    basename(fileName, '.svg'),
    readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8').trim(),
  ]);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(sources), null, 2)}\n`);
