import { z } from 'zod';

import { defineRoute } from '../route';

/** Rows by kind, such as friendships. The app copies them into the export without reading them. */
const serverRecordsSchema = z.record(z.string(), z.array(z.record(z.string(), z.unknown())));
export type ServerRecords = z.infer<typeof serverRecordsSchema>;

export const exportRoutes = {
  exportServerRecords: defineRoute({
    method: 'get',
    path: '/export',
    summary: "Get the caller's data that sync does not carry",
    access: 'session',
    response: serverRecordsSchema,
  }),
};
