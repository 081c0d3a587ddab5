module.exports = () => {
  global.previewServer.kill();
};
