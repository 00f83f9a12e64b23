const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

module.exports = { PREVIEW_DIRECTORY, ROOT_DIRECTORY };
