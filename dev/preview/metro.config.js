const fs = require('node:fs');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const STATIC_FILES = {
  '/': {type: 'text/html', path: require.resolve('./index.html')},
  '/firmware-feed.json': {
    type: 'application/json',
    path: require.resolve('./firmware-feed.json'),
  },
  '/icons.ttf': {
    type: 'font/ttf',
    path: require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  },
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  // React Navigation's image assets crash with the native asset registry.
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) => {
      const file = STATIC_FILES[request.url.split('?')[0]];
      if (file) {
        response.setHeader('Content-Type', file.type);
        response.end(fs.readFileSync(file.path));
      } else {
        metroMiddleware(request, response, next);
      }
    },
  },
});
