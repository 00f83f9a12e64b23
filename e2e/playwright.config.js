const { createConfig } = require('./support/createConfig');

module.exports = createConfig({ testIgnore: '**/screenshots/**' });
