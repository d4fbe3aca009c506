const TRANSFORMER = '<rootDir>/test/jest/esbuildTransformer.js';

module.exports = {
  /** For a project that runs in plain Node. */
  nodeTransform: { '\\.ts$': TRANSFORMER },
  /** The largest Flow-free sources of a React Native project. Babel compiles the rest. */
  reactNativeTransform: {
    '/src/(screens|domain|i18n)/.+\\.tsx?$': TRANSFORMER,
    '/node_modules/(@?firebase|@react-navigation|@shopify)/.+\\.m?js$':
      TRANSFORMER,
    '/node_modules/react-native-(gesture-handler|screens|svg)/(src|lib)/.+\\.(js|tsx?)$':
      TRANSFORMER,
  },
};
