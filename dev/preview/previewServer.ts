import {readFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {loadConfig, runServer} from 'metro';

const HOST = '127.0.0.1';

/** Serves the browser preview and resolves once its bundle is built. `port` 0 takes any free port. */
export async function startPreviewServer(port: number) {
  const config = await loadConfig(
    {config: path.join(__dirname, 'metro.config.js'), port},
    {},
  );
  const {httpServer} = await runServer(
    {...config, server: {...config.server, port}, reporter: {update() {}}},
    {host: HOST, waitForBundler: true},
  );
  const url = `http://${HOST}:${(httpServer.address() as AddressInfo).port}`;

  const html = readFileSync(path.join(__dirname, 'index.html'), 'utf8');
  const bundle = await fetch(url + /<script src="(.+?)"/.exec(html)?.[1]);
  const bundleText = await bundle.text();
  if (!bundle.ok) {
    throw new Error(`The preview bundle failed to build: ${bundleText}`);
  }

  return {
    url,
    async stop() {
      const closed = new Promise(resolve => httpServer.close(resolve));
      httpServer.closeAllConnections();
      await closed;
    },
  };
}
