const { getDefaultConfig } = require('expo/metro-config');
const { createPreviewMiddleware } = require('./preview-service/middleware');
const { ROOT_DIRECTORY } = require('./stack/paths');

const config = getDefaultConfig(__dirname);

config.watchFolders = [ROOT_DIRECTORY];
config.resolver.assetExts.push('wasm');
// Cargo's output holds tens of thousands of files that change on every build.
config.resolver.blockList = [
  config.resolver.blockList,
  /\/server\/target\//,
].flat();

config.server.enhanceMiddleware = handleMetroRequest => {
  const handlePreviewRequest = createPreviewMiddleware({
    serverUrl: process.env.PREVIEW_SERVER_URL,
  });
  return (request, response, next) =>
    handlePreviewRequest(request, response, () =>
      handleMetroRequest(request, response, next),
    );
};

module.exports = config;
