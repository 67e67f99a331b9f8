const path = require('node:path');

const { loadProjectEnv } = require('@expo/env');
const { getConfig } = require('expo/config');

const rootDirectory = path.dirname(__dirname);

// `routing=live` uses the server that the production configuration and its .env file name.
loadProjectEnv(rootDirectory, { force: true, silent: true });
const { name, version, userInterfaceStyle, extra } = getConfig(rootDirectory, {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug: 'land-plot-diary-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle,
  extra,
};
