const {fork} = require('node:child_process');

// Metro runs in its own process, because Jest would transform the modules that it loads.
module.exports = async () => {
  const server = fork(require.resolve('./servePreview.ts'), {
    execArgv: ['--import', 'tsx'],
    env: {...process.env, NODE_ENV: 'development'},
  });
  global.previewServer = server;
  process.env.PREVIEW_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', code =>
      reject(new Error(`The preview server exited with code ${code}`)),
    );
  });
};
