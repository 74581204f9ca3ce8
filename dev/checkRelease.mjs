// Reads the export in dist/, and fails if a phone bundle holds anything that is only for development.
import { readFileSync, statSync } from 'node:fs';

const DEVELOPMENT_ONLY =
  /^\/(dev|tests|bench)\/|\.test\.jsx?$|node_modules\/react-(dom|native-web)\//;
const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['android', 'ios']) {
  const bundle = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  if (!sources.includes('/App.jsx'))
    throw new Error(`The ${platform} source map does not list the app.`);
  const strays = sources.filter((source) => DEVELOPMENT_ONLY.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(
    `${platform}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB of bytecode, with nothing from dev/`,
  );
}
