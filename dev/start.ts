import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {startKitServer} from './kit/kitServer';
import {startPreviewServer} from './preview/previewServer';

const LOOPBACK_HOST = '127.0.0.1';

/** Returns the port that `variable` names, after checking that it is free on `host`. */
async function requireFreePort(
  variable: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const value = process.env[variable] ?? String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variable} must be from 1 to 65535, but is "${value}".`);
  }
  const probe = createServer();
  await once(probe.listen(port, host), 'listening').catch(error => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variable} to another port.`
        : `Cannot listen on ${host}:${port}: ${error.message}`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}

function startPhoneMetro(host: string, port: number) {
  const cliPath = require.resolve('react-native/cli.js');
  const options = ['--host', host, '--port', String(port), '--no-interactive'];
  const metro = spawn(process.execPath, [cliPath, 'start', ...options], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.once('exit', code => process.exit(code ?? 0));
  process.once('exit', () => metro.kill());
}

async function startDevServers() {
  const phoneHost = process.env.KIT_HOST ?? LOOPBACK_HOST;
  const kitPort = await requireFreePort('KIT_PORT', 8300, phoneHost);
  const previewPort = await requireFreePort(
    'PREVIEW_PORT',
    8080,
    LOOPBACK_HOST,
  );
  // A phone reaches Metro over Wi-Fi or, on Android, through a USB tunnel to the loopback address.
  const metroHost = process.env.KIT_HOST ? '0.0.0.0' : LOOPBACK_HOST;
  const metroPort = await requireFreePort('RCT_METRO_PORT', 8081, metroHost);

  const kit = await startKitServer({
    host: phoneHost,
    port: kitPort,
    log: line => console.log(`[kit] ${line}`),
  });
  startPhoneMetro(metroHost, metroPort);
  console.log('Building the browser preview. The first build takes a minute.');
  const preview = await startPreviewServer(previewPort);

  console.log(`
  Browser preview   ${preview.url}
  Kit address       ${kit.address}  (type this on the Connect screen)
  Metro for phones  http://${phoneHost}:${metroPort}  (npm run android, npm run ios)

  Ctrl-C stops all three.
`);
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => process.exit(0));
}

startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
