const expoTransformer = require('@expo/metro-config/babel-transformer');

// This file runs in a worker, outside the bundle, so it is imported as its unmodified text.
const WORKER_FILE_NAME = 'maplibre-gl-csp-worker.js';

function transform(input) {
  const isWorker = input.filename.endsWith(WORKER_FILE_NAME);
  const src = isWorker ? `export default ${JSON.stringify(input.src)};` : input.src;
  return expoTransformer.transform({ ...input, src });
}

module.exports = { ...expoTransformer, transform };
