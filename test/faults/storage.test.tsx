import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeServices, createMemoryStorage} from '../fakes/services';
import {launchApp, launchConnectedApp} from '../helpers/app';
import {startKit} from '../helpers/kit';

async function connectWithFailingWrite() {
  const kit = await startKit();
  const storage = createMemoryStorage();
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  const services = await launchConnectedApp(kit, createFakeServices({storage}));
  return {kit, services};
}

test('the app opens with corrupt storage', async () => {
  const storage = createMemoryStorage({appSettings: '{"ver', cardPrefs: '[]'});

  await launchConnectedApp(await startKit(), createFakeServices({storage}));

  expect(screen.getAllByTestId(/^card-/)).toHaveLength(16);
});

test('the app opens with storage that fails to read', async () => {
  const storage = createMemoryStorage();
  storage.getItem.mockRejectedValue(new Error('read failed'));

  await launchApp(createFakeServices({storage}));

  expect(screen.getByTestId('address-input')).toHaveDisplayValue('');
});

test('a failed write is reported', async () => {
  await connectWithFailingWrite();

  expect(screen.getByTestId('toast')).toHaveTextContent(/couldn’t be saved/);
});

test('a failed write is repeated when the app goes to the background', async () => {
  const {kit, services} = await connectWithFailingWrite();

  act(() => services.setAppActivity('background'));

  await waitFor(() =>
    expect(services.storage.items.get('appSettings')).toContain(kit.address),
  );
});
