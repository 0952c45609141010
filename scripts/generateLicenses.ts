// Writes the licenses that the About screen shows.
import {writeFileSync} from 'node:fs';
import {collectLicenses} from './licenses/collectLicenses';
import {buildBundle, listBundledPackageNames, PLATFORMS} from './metroBundle';

PLATFORMS.forEach(buildBundle);
const licenses = collectLicenses(PLATFORMS.flatMap(listBundledPackageNames));
writeFileSync(
  'src/assets/licenses.json',
  `${JSON.stringify(licenses, null, 2)}\n`,
);
