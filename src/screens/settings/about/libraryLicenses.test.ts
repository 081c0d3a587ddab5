import {readFileSync} from 'node:fs';
import path from 'node:path';
import {LIBRARY_LICENSES} from './libraryLicenses';

function readManifest(directory) {
  const projectRoot = path.join(__dirname, '../../../..');
  const manifestPath = path.join(projectRoot, directory, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8'));
}

test('lists exactly the dependencies of package.json, each with its installed license', () => {
  const expectedLicenses = Object.fromEntries(
    Object.keys(readManifest('.').dependencies).map(name => [
      name,
      readManifest(`node_modules/${name}`).license,
    ]),
  );

  expect(LIBRARY_LICENSES).toEqual(expectedLicenses);
});
