import { build } from 'esbuild';

import manifest from './package.json';

// The workspace packages are TypeScript source, so they are bundled; the rest load from disk.
const externalPackages = Object.keys(manifest.dependencies).filter(
  (packageName) => !packageName.startsWith('@flight-logger/'),
);

await build({
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/cli/admin.ts',
    analysisWorker: 'src/features/flights/analysisWorker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: externalPackages,
  logLevel: 'info',
});
