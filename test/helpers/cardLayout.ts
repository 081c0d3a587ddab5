import {fireEvent, screen} from '@testing-library/react-native';

/** Runs one of the actions that a screen reader offers on a card's handle. */
export function runMoveAction(cardId, actionName) {
  fireEvent(
    screen.getByTestId(`layout-${cardId}-handle`),
    'accessibilityAction',
    {
      nativeEvent: {actionName},
    },
  );
}
