import path from 'node:path';

// This file is in src/ and the bundle is in dist/, so the parent is the same for both.
const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const FOLLOW_PAGE_DIRECTORY = path.join(SERVER_DIRECTORY, 'public', 'follow');
