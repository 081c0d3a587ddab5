import {Platform} from 'react-native';

const defaultPlatform = Platform.OS;

afterEach(() => {
  Platform.OS = defaultPlatform;
});

/** Makes `Platform.OS` report `platform` until the end of the test. */
export function setPlatform(platform) {
  Platform.OS = platform;
}
