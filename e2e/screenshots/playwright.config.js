const { createConfig } = require('../support/createConfig');

module.exports = createConfig({ timeout: 600_000 });
