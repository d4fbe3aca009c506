const Sequencer = require('@jest/test-sequencer').default;

/**
 * Fast layers first. `preview` leaves the sample district behind, which is slow
 * to delete, and `production` checks the queries of every earlier layer.
 */
const LAYERS = [
  'domain',
  'native',
  'rules',
  'functions',
  'acceptance',
  'preview',
  'production',
];

function getLayerIndex({ path }) {
  return LAYERS.findIndex(layer => path.includes(`/test/${layer}/`));
}

module.exports = class LayerSequencer extends Sequencer {
  sort(tests) {
    return [...tests].sort(
      (a, b) =>
        getLayerIndex(a) - getLayerIndex(b) || a.path.localeCompare(b.path),
    );
  }
};
