/**
 * Compiles with SWC, which is many times faster than Babel, except for the files that need one of
 * Babel's plugins. Imports are lazy, like Metro's inline requires, so a test loads only what it runs.
 */
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

/** Matches source that needs the worklets plugin, the widgets plugin or an inlined variable. */
const BABEL_SOURCE_PATTERN =
  /'worklet'|'widget'|\buse(Animated[A-Z]\w+|DerivedValue)\)?\(|\bGesture\.[A-Z]|\.env\.EXPO_OS/;

/** In Jest these packages run their own worklets as plain functions. */
const WORKLET_RUNTIME_PATH_PATTERN = /node_modules.react-native-(reanimated|worklets)/;

function createSwcTransformer(parser) {
  return swcJest.createTransformer({
    jsc: {
      parser,
      target: 'es2022',
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
    module: { lazy: true, strictMode: false },
    isModule: 'unknown',
    inputSourceMap: false,
  });
}

const typeScriptTransformer = createSwcTransformer({ syntax: 'typescript' });
const flowTransformer = createSwcTransformer({
  syntax: 'flow',
  jsx: true,
  all: true,
  components: true,
  enums: true,
});

const babelTransformers = Object.fromEntries(
  ['ios', 'android'].map((platform) => [
    platform,
    babelJest.createTransformer({
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    }),
  ]),
);

function selectTransformer(source, filePath, { config }) {
  const platform = config.haste.defaultPlatform;
  const needsBabel =
    BABEL_SOURCE_PATTERN.test(source) && !WORKLET_RUNTIME_PATH_PATTERN.test(filePath);
  if (platform && needsBabel) return babelTransformers[platform];
  return /\.tsx?$/.test(filePath) ? typeScriptTransformer : flowTransformer;
}

module.exports = {
  getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
  process: (...args) => selectTransformer(...args).process(...args),
};
