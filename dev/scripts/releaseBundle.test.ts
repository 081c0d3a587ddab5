import {findForbiddenSources} from './releaseBundle';

test.each([
  'dev/kit/kitServer.ts',
  'test/fakes/services.tsx',
  'src/domain/address.test.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/react-dom/index.js',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
])('rejects %s', sourcePath => {
  expect(findForbiddenSources(['index.js', sourcePath])).toEqual([
    expect.stringContaining(sourcePath),
  ]);
});

test.each([
  'src/screens/settings/device/DeviceScreen.tsx',
  'node_modules/react-native-webview/lib/index.js',
  'node_modules/react-native/src/private/devsupport/dev/menu.js',
])('accepts %s', sourcePath => {
  expect(findForbiddenSources([sourcePath])).toEqual([]);
});
