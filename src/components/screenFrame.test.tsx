import {render, screen} from '@testing-library/react-native';
import {KeyboardAvoidingView} from 'react-native';
import {setPlatform} from '../../test/helpers/platform';
import {ScreenFrame} from './screenFrame';

test.each([
  ['android', 'padding'],
  ['ios', undefined],
])('the keyboard behavior on %s is %s', (platform, expectedBehavior) => {
  setPlatform(platform);

  render(<ScreenFrame />);

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe(
    expectedBehavior,
  );
});
