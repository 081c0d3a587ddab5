import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from './errorBoundary';

test('"Start again" mounts the children that threw', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByText('Start again'));

  expect(screen.getByText('Recovered')).toBeVisible();
});
