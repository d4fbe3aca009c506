/** Replaces a module of test/fixtures with the copy that acceptanceEnvironment.js loads. */
module.exports = {
  process: (_source, modulePath) => ({
    code: `module.exports = globalThis.requireFixture(${JSON.stringify(modulePath)});`,
  }),
};
