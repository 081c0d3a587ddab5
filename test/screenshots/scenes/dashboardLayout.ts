import {DEFAULT_CARD_PREFS} from 'domain/cardPrefs';
import {holdAndRaiseCard, openLayout} from '../../e2e/layoutActions';

export const scenes = [
  {
    name: 'layout',
    isMain: true,
    async arrange(session) {
      await openLayout(session);
      await session.tap('layout-gas-switch');
    },
  },
  {
    name: 'layout-dragging',
    async arrange(session) {
      await openLayout(session);
      await holdAndRaiseCard(session, 'distance', 'probeTemp');
    },
  },
  {
    name: 'layout-reset-question',
    async arrange(session) {
      await openLayout(session);
      await session.tap('layout-gas-switch');
      await session.tap('layout-reset-button');
    },
  },
  {
    name: 'layout-all-hidden-dashboard',
    async arrange(session) {
      await openLayout(session);
      for (const {id} of DEFAULT_CARD_PREFS) {
        await session.tap(`layout-${id}-switch`);
      }
      await session.tap('back-button');
      await session.waitForText('Choose cards');
    },
  },
];
