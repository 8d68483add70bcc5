/** Lists the licence of each runtime dependency for the About screen. */
import { readFileSync, writeFileSync } from 'node:fs';

import { dependencies } from '../package.json';

const licences = Object.keys(dependencies).map((name) => {
  const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
  return [name, license];
});
const json = JSON.stringify(Object.fromEntries(licences), null, 2);
writeFileSync('src/features/settings/data/licences.generated.json', `${json}\n`);
