const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const BUILD_DIR = path.resolve(ROOT, process.env.BUILD_DIR || 'dist');

module.exports = { ROOT, BUILD_DIR };
