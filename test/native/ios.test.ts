import {readdirSync} from 'node:fs';
import plist from 'plist';
import {themes} from 'theme';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {PROJECT_ROOT, readPngHeader, readText} from './projectFiles';

const APP_DIRECTORY = 'ios/Kitbench';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

const info = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
const project = readText('ios/Kitbench.xcodeproj/project.pbxproj');

function readAsset(name) {
  return JSON.parse(readText(`${ASSET_DIRECTORY}/${name}/Contents.json`));
}

/** Returns the light and the dark color of a color set, as #RRGGBB. */
function readColorSet(name) {
  return readAsset(`${name}.colorset`).colors.map(({color}) => {
    const {red, green, blue} = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
}

test('asks only for local network access', () => {
  expect(Object.keys(info).filter(key => /UsageDescription/.test(key))).toEqual(
    ['NSLocalNetworkUsageDescription'],
  );
});

test('allows plain HTTP only on local networks', () => {
  const range = {NSExceptionAllowsInsecureHTTPLoads: true};
  const domain = {...range, NSIncludesSubdomains: true};

  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
    NSExceptionDomains: {
      '10.0.0.0/8': range,
      '127.0.0.0/8': range,
      '169.254.0.0/16': range,
      '172.16.0.0/12': range,
      '192.168.0.0/16': range,
      'home.arpa': domain,
      internal: domain,
      lan: domain,
    },
  });
});

test('registers the font that the icon package ships', () => {
  expect(info.UIAppFonts).toEqual(
    readdirSync(
      `${PROJECT_ROOT}/node_modules/@react-native-vector-icons/material-design-icons/fonts`,
    ),
  );
});

test.each([
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
])('%s has portrait and landscape', key => {
  expect(info[key]).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('names a scene delegate that the target compiles', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').pop();

  expect(project).toContain(`/* ${className}.swift in Sources */,`);
});

test('starts the component that index.js registers', () => {
  expect(readText(`${APP_DIRECTORY}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('has the version of package.json in both configurations', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('declares no tracking and no collected data', () => {
  expect(
    plist.parse(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`)),
  ).toMatchObject({NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: []});
});

test("the launch screen has each theme's background", () => {
  expect(readColorSet(info.UILaunchScreen.UIColorName)).toEqual([
    themes.light.colors.background,
    themes.dark.colors.background,
  ]);
});

test("the accent color is each theme's primary color", () => {
  expect(readColorSet('AccentColor')).toEqual([
    themes.light.colors.primary,
    themes.dark.colors.primary,
  ]);
});

test('the launch screen has its logo at every scale', () => {
  const imageSet = `${info.UILaunchScreen.UIImageName}.imageset`;
  const widths = readAsset(imageSet).images.map(
    ({filename}) =>
      readPngHeader(`${ASSET_DIRECTORY}/${imageSet}/${filename}`).width,
  );

  expect(widths).toEqual([96, 192, 288]);
});

test.each([undefined, 'dark', 'tinted'])(
  'the icon for appearance %s is 1024 px square without alpha',
  appearance => {
    const {filename} = readAsset('AppIcon.appiconset').images.find(
      image => image.appearances?.[0].value === appearance,
    );

    expect(
      readPngHeader(`${ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`),
    ).toEqual({width: 1024, height: 1024, hasAlpha: false});
  },
);
