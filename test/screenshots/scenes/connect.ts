async function submitAddress({getByTestId, tap}, address) {
  await getByTestId('address-input').fill(address);
  await tap('connect-button');
}

export const scenes = [
  {
    name: 'connect',
    isMain: true,
    arrange: ({waitForText}) => waitForText('Kit address'),
  },
  {
    name: 'connect-saved-address-no-wifi',
    query: '?network=cellular',
    async arrange({connect, page, waitForText}) {
      await connect();
      await page.reload();
      await waitForText('Last used with');
    },
  },
  {
    name: 'connect-invalid-address',
    arrange: session => submitAddress(session, '192.168.1.256'),
  },
  {
    name: 'connect-connecting',
    async arrange(session) {
      session.kit.device.configure({hangs: true});
      await submitAddress(session, session.kit.address);
    },
  },
  {
    name: 'connect-failed',
    async arrange(session) {
      await session.kit.stop();
      await submitAddress(session, session.kit.address);
      await session.waitForText('Nothing answered');
    },
  },
  {
    name: 'connect-public-address',
    arrange: session => submitAddress(session, '203.0.113.7'),
  },
  {name: 'connect-help', arrange: ({tap}) => tap('connect-help-row')},
];
