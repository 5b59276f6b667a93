const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Python environments and development data hold many files that Metro must not watch.
  resolver: { blockList: [/[/\\]\.venv[/\\]/, /[/\\]\.dev[/\\]/] },
});
