const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('escape-string-regexp');

// Metro would otherwise crawl and watch the server's virtual environment and uploaded files.
const blockList = ['build', 'server'].map(
  directory =>
    new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList },
});
