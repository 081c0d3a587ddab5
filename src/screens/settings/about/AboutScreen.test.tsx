import {screen} from '@testing-library/react-native';
import {version} from '../../../../package.json';
import {launchApp, pressByTestId} from '../../../../test/helpers/app';

test('shows the version, the privacy promise and the libraries without a kit', async () => {
  await launchApp();
  await pressByTestId('connect-settings-row');

  await pressByTestId('settings-about-row');

  expect(await screen.findByText(`Version ${version}`)).toBeVisible();
  expect(screen.getByText('Nothing is collected or shared')).toBeVisible();
  expect(screen.getByText('react-native')).toBeVisible();
});
