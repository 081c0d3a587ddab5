import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {DEFAULT_CARD_PREFS} from 'domain/cardPrefs';
import {launchApp, pressByTestId} from '../../../../test/helpers/app';
import {runMoveAction} from '../../../../test/helpers/cardLayout';

const DEFAULT_CARD_IDS = DEFAULT_CARD_PREFS.map(({id}) => id);

function listRowIds() {
  return screen
    .getAllByTestId(/^layout-\w+-row$/)
    .map(row => row.props.testID.split('-')[1]);
}

function listActionLabels(cardId) {
  const handle = screen.getByTestId(`layout-${cardId}-handle`);
  return handle.props.accessibilityActions.map(({label}) => label);
}

beforeEach(async () => {
  await launchApp();
  await pressByTestId('connect-settings-row');
  await pressByTestId('settings-layout-row');
  await screen.findByTestId('layout-list');
});

test('lists all 16 cards as shown, with nothing to reset', () => {
  expect(listRowIds()).toEqual(DEFAULT_CARD_IDS);
  expect(screen.getAllByRole('switch', {checked: true})).toHaveLength(16);
  expect(screen.getByTestId('layout-reset-button')).toBeDisabled();
});

test('a hidden card says so in its row and in the count', async () => {
  await pressByTestId('layout-gas-switch');

  expect(screen.getByTestId('layout-gas-row')).toHaveTextContent(/Hidden/);
  expect(screen.getByText('15 of 16 cards shown')).toBeVisible();
});

test('Move down moves a card by one row each time and announces its position', () => {
  runMoveAction('temp', 'moveDown');
  runMoveAction('temp', 'moveDown');

  expect(listRowIds().slice(0, 3)).toEqual(['humidity', 'probeTemp', 'temp']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Temperature, position 3 of 16',
  );
});

test('Move up swaps a card with the one above it', () => {
  runMoveAction('probeTemp', 'moveUp');

  expect(listRowIds().slice(0, 3)).toEqual(['temp', 'probeTemp', 'humidity']);
});

test('the first and last cards offer no move past the end of the list', () => {
  expect(listActionLabels('temp')).toEqual(['Move down']);
  expect(listActionLabels('lcd')).toEqual(['Move up', 'Move to top']);
});

describe('Reset', () => {
  beforeEach(async () => {
    runMoveAction('lcd', 'moveToTop');
    await pressByTestId('layout-gas-switch');
    await pressByTestId('layout-reset-button');
  });

  test('keeps the layout when the question is cancelled', async () => {
    await pressByTestId('dialog-cancel-button');

    expect(listRowIds()[0]).toBe('lcd');
    expect(screen.getByTestId('layout-gas-switch')).not.toBeChecked();
  });

  test('restores order and visibility when it is confirmed', async () => {
    await pressByTestId('dialog-confirm-button');

    expect(listRowIds()).toEqual(DEFAULT_CARD_IDS);
    expect(screen.getByTestId('layout-gas-switch')).toBeChecked();
  });
});
