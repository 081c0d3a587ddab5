import {existsSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {themes} from 'theme';
import {name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {PROJECT_ROOT, readPngHeader, readText} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

function readXml(filePath) {
  return xmlParser.parse(readText(filePath), true);
}

function listPermissions(manifestPath) {
  const entries = readXml(manifestPath).manifest['uses-permission'] ?? [];
  return entries.map(entry => entry.name);
}

const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const {application} = readXml(MANIFEST_PATH).manifest;
const buildScript = readText('android/app/build.gradle');

test('requests only the network permissions', () => {
  expect(listPermissions(MANIFEST_PATH)).toEqual(PERMISSIONS);
});

test("no dependency's manifest adds a permission", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(
      name =>
        `${PROJECT_ROOT}/node_modules/${name}/android/src/main/AndroidManifest.xml`,
    )
    .filter(existsSync)
    .flatMap(listPermissions);

  expect(libraryPermissions).not.toHaveLength(0);
  expect(PERMISSIONS).toEqual(expect.arrayContaining(libraryPermissions));
});

test('targets an SDK that grants local network access implicitly', () => {
  expect(readText('android/build.gradle')).toContain('targetSdkVersion = 36');
});

test('allows plain HTTP in every build type', () => {
  expect(application.usesCleartextTraffic).toBe('true');
});

test('disables backup', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes the database from %s',
  section => {
    const rules = readXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    )['data-extraction-rules'];

    expect(rules[section].exclude).toContainEqual({
      domain: 'database',
      path: '.',
    });
  },
);

test('rotates and changes theme without recreating the activity', () => {
  const {screenOrientation, configChanges} = application.activity;

  expect(screenOrientation).toBeUndefined();
  expect(configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'uiMode']),
  );
});

test('draws edge-to-edge on every Android version', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('starts the component that index.js registers', () => {
  expect(
    readText(`${MAIN_DIRECTORY}/java/com/kitbench/app/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('signs only the debug build with the debug key', () => {
  const assignments = buildScript.matchAll(
    /(debug|release) \{[^}]*?signingConfig signingConfigs\.(\w+)/g,
  );

  expect([...assignments].map(match => match.slice(1))).toEqual([
    ['debug', 'debug'],
    ['release', 'release'],
  ]);
});

test.each([
  ['values', themes.light.colors],
  ['values-night', themes.dark.colors],
])("%s has the theme's colors", (directory, {background, primary}) => {
  const {resources} = readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`);

  expect(resources.color).toEqual(
    expect.arrayContaining([
      {name: 'app_background', '#text': background},
      {name: 'app_primary', '#text': primary},
    ]),
  );
});

test.each([
  ['mdpi', 1],
  ['hdpi', 1.5],
  ['xhdpi', 2],
  ['xxhdpi', 3],
  ['xxxhdpi', 4],
])('has every launcher icon at %s', (density, scale) => {
  const widths = ['', '_round', '_foreground', '_monochrome'].map(
    suffix =>
      readPngHeader(
        `${MAIN_DIRECTORY}/res/mipmap-${density}/ic_launcher${suffix}.png`,
      ).width,
  );

  expect(widths).toEqual([48, 48, 108, 108].map(size => size * scale));
});
