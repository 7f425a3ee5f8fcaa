import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import express from 'express';

import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

/** Builds and serves the preview, unless PREVIEW_URL names a running one. Returns the teardown. */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev/preview',
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
  const server = express().use(express.static('dev/preview/dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
