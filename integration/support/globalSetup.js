const { buildServer } = require('../../dev/stack/server');

// Builds once, outside any test's timeout; the workers inherit the variable.
module.exports = async () => {
  process.env.DEV_SERVER_BINARY = await buildServer();
};
