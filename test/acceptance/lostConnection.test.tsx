import {screen} from '@testing-library/react-native';
import {themes} from 'theme';
import {createInMemoryKit} from '../fakes/inMemoryKit';
import {createFakeServices} from '../fakes/services';
import {launchConnectedApp} from '../helpers/app';
import {startKit} from '../helpers/kit';
import {advanceTime, installFakeTimers} from '../helpers/timers';

function expectGreyedDashboard() {
  expect(screen.getByTestId('connection-status')).toHaveTextContent(
    'Reconnecting…',
  );
  expect(screen.getByTestId('temp-value')).toHaveStyle({
    color: themes.light.colors.mutedText,
  });
  expect(screen.getByTestId('led-switch')).toBeDisabled();
}

describe.each([
  {
    fault: 'a stopped kit',
    breakServer: kit => kit.stop(),
    breakInMemoryKit: kit => Object.assign(kit, {isStopped: true}),
  },
  {
    fault: 'a kit that goes silent',
    breakServer: kit => kit.device.configure({hangs: true}),
    breakInMemoryKit: kit => kit.device.configure({hangs: true}),
  },
])('check 3, lost connection: $fault', ({breakServer, breakInMemoryKit}) => {
  test('shows "Reconnecting…" with greyed cards over HTTP', async () => {
    const kit = await startKit();
    await launchConnectedApp(kit);

    await breakServer(kit);
    await screen.findByText('Reconnecting…');

    expectGreyedDashboard();
  });

  describe('on a fake clock', () => {
    installFakeTimers();

    test('shows it within 4 s', async () => {
      const kit = createInMemoryKit();
      await launchConnectedApp(
        kit,
        createFakeServices({httpTransport: kit.transport}),
      );

      breakInMemoryKit(kit);
      await advanceTime(4000);

      expectGreyedDashboard();
    });
  });
});
