declare module 'maplibre-gl/dist/maplibre-gl.css';

// metroTransformer.cjs turns this file into a string.
declare module 'maplibre-gl/dist/maplibre-gl-csp-worker.js' {
  const sourceText: string;
  export default sourceText;
}
