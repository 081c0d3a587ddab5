import {screen} from '@testing-library/react-native';
import {launchConnectedApp, pressByTestId} from '../helpers/app';
import {runMoveAction} from '../helpers/cardLayout';
import {startKit} from '../helpers/kit';

test('check 10, dashboard layout: Gas stays hidden and Distance stays first after a restart', async () => {
  const kit = await startKit();
  const services = await launchConnectedApp(kit);
  await pressByTestId('dashboard-menu-button');
  await pressByTestId('menu-layout-row');

  await pressByTestId('layout-gas-switch');
  runMoveAction('distance', 'moveToTop');
  await screen.findByLabelText('Distance, position 1 of 16');
  screen.unmount();
  await launchConnectedApp(kit, services);

  const cardIds = screen
    .getAllByTestId(/^card-/)
    .map(card => card.props.testID);
  expect(cardIds.slice(0, 2)).toEqual(['card-distance', 'card-temp']);
  expect(cardIds).not.toContain('card-gas');
  expect(cardIds).toHaveLength(15);
});
