import { createRequire } from 'node:module';
import path from 'node:path';

import type { Response } from 'express';

import { FOLLOW_PAGE_DIRECTORY } from '../../paths';

const MAPLIBRE_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('maplibre-gl'));
const MAPLIBRE_FILE_NAMES = ['maplibre-gl-csp.js', 'maplibre-gl-csp-worker.js', 'maplibre-gl.css'];

// The page's address is a credential and its tiles reveal a position, so it contacts no other host.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; img-src 'self' data: blob:; base-uri 'none'; frame-ancestors 'none'";

/** The page is the same file for every link. Its script fetches what the link shows. */
export function sendFollowPage(response: Response): void {
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'X-Robots-Tag': 'noindex' })
    .sendFile('index.html', { root: FOLLOW_PAGE_DIRECTORY });
}

export function sendFollowPageAsset(response: Response, fileName: string): void {
  const root = MAPLIBRE_FILE_NAMES.includes(fileName) ? MAPLIBRE_DIRECTORY : FOLLOW_PAGE_DIRECTORY;
  response.sendFile(fileName, { root, headers: { 'Cache-Control': 'no-cache' } });
}
