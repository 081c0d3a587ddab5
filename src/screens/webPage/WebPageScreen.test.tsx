import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ServicesContext} from 'contexts';
import {createFakeServices} from '../../../test/fakes/services';
import {pressByTestId} from '../../../test/helpers/app';
import {WebPageScreen} from './WebPageScreen';

const Stack = createStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

// The app links only to https pages, so a refused url needs a navigator of its own.
async function openPage(url = 'https://firmware.example/releases/1.2.0') {
  const routes = [{name: 'Previous'}, {name: 'WebPage', params: {url}}];
  render(
    <ServicesContext value={createFakeServices()}>
      <NavigationContainer initialState={{index: 1, routes}}>
        <Stack.Navigator
          screenOptions={{headerShown: false, animation: 'none'}}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="WebPage" component={WebPageScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await screen.findByTestId('web-page-close-button');
}

function emitPageEvent(eventName, ...values) {
  fireEvent(screen.getByTestId('web-page-view'), eventName, ...values);
}

test('shows the page’s title above its host', async () => {
  await openPage();

  emitPageEvent('pageChange', {
    url: 'https://firmware.example/v1',
    title: 'Release 1.2.0',
  });

  expect(screen.getByText('Release 1.2.0')).toBeVisible();
  expect(screen.getByText('firmware.example')).toBeVisible();
});

test('shows the new host after the user follows a link', async () => {
  await openPage();

  emitPageEvent('pageChange', {url: 'https://other.example/', title: 'Other'});

  expect(screen.getByTestId('web-page-host')).toHaveTextContent(
    'other.example',
  );
});

test('shows progress until the page has loaded', async () => {
  await openPage();

  emitPageEvent('progress', 0.4);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 40});

  emitPageEvent('progress', 1);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('an error replaces the page', async () => {
  await openPage();

  emitPageEvent('error');

  expect(screen.getByText('The page didn’t load')).toBeVisible();
  expect(screen.queryByTestId('web-page-view')).toBeNull();
});

test('Retry loads the page from the start', async () => {
  await openPage();
  emitPageEvent('progress', 1);
  emitPageEvent('error');

  await pressByTestId('web-page-retry-button');

  expect(screen.getByTestId('web-page-view')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 0});
});

test('a url that is not https never mounts the page', async () => {
  await openPage('http://firmware.example');

  expect(screen.getByText('This link can’t be opened')).toBeVisible();
  expect(screen.queryByTestId('web-page-view')).toBeNull();
});

test('Close returns to the previous screen', async () => {
  await openPage();

  await pressByTestId('web-page-close-button');

  expect(await screen.findByText('Previous screen')).toBeVisible();
});
