import {fireEvent, screen} from '@testing-library/react-native';
import {Text, TextInput} from 'react-native';
import {launchConnectedApp, pressByTestId} from './app';
import {startKit} from './kit';

/** Connects to a new stand-in kit that holds `rules`, and waits for the list on the Rules tab. */
export async function openRulesTab(rules = [], settings = {}) {
  const kit = await startKit(settings);
  kit.device.rules = rules;
  const services = await launchConnectedApp(kit);
  await pressByTestId('tab-rules');
  await screen.findByText(/^No rules yet$|^\d+ of 16 rules$/);
  return {kit, services};
}

export async function pressInOrder(...testIDs) {
  for (const testID of testIDs) {
    await pressByTestId(testID);
  }
}

export function typeByTestId(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
}

/** Presses Save and waits for the Rules tab, which the editor hides until it closes. */
export async function saveDraft() {
  await pressByTestId('rule-save-button');
  await screen.findByTestId('rule-new-button');
}

/** Returns a function that lists the props of each Text and TextInput that has rendered since this call. */
export function recordTextRenders() {
  const spies = [Text, TextInput].map(component =>
    jest.spyOn(component.prototype, 'render'),
  );
  return () => {
    const instances = spies.flatMap(spy => spy.mock.contexts);
    spies.forEach(spy => spy.mockRestore());
    return instances.map(instance => instance.props);
  };
}
