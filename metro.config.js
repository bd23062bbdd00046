const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const escapeRegExp = require('escape-string-regexp');

const UNWATCHED_DIRECTORIES = ['.data', 'build', 'server'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      name =>
        new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
    ),
  },
});

// Gives release bundles the id that pairs them with their source maps, and leaves out Sentry's browser-only features.
module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
  enableSourceContextInDevelopment: false,
  optionsFile: false,
});
