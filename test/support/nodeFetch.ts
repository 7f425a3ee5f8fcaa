import { runInThisContext } from 'node:vm';

/** Node's own fetch. Inside a jest-expo test, the global one is a stub. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');
