import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createFakeServices} from '../fakes/services';
import './preloadScreens';

/** Renders the app and waits for Connect. Passing the same `services` again after `screen.unmount()` is a restart. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await screen.findByTestId('address-input');
  return services;
}

export function submitAddress(address) {
  fireEvent.changeText(screen.getByTestId('address-input'), address);
  fireEvent.press(screen.getByTestId('connect-button'));
}

/** Launches the app, connects to `kit` and waits for the Dashboard's first readings. */
export async function launchConnectedApp(kit, services = createFakeServices()) {
  await launchApp(services);
  submitAddress(kit.address);
  await screen.findAllByText('now');
  return services;
}

export async function pressByTestId(testID) {
  fireEvent.press(await screen.findByTestId(testID));
}

/** A control that needs the kit is disabled while a poll is overdue, which a busy machine can cause. */
export async function pressWhenEnabled(testID) {
  await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByTestId(testID)));
}

export function dragSlider(testID, values) {
  const getSlider = () => screen.getByTestId(testID);
  fireEvent(getSlider(), 'slidingStart', values[0]);
  values.forEach(value => fireEvent(getSlider(), 'valueChange', value));
  fireEvent(getSlider(), 'slidingComplete', values.at(-1));
}
