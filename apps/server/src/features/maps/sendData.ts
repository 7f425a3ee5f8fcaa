import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Request, Response } from 'express';

export const DATA_CACHE_CONTROL = 'public, max-age=604800';

const compressGzip = promisify(gzip);

/** Sends map data of a media type that the compression middleware does not know to compress. */
export async function sendCompressedData(
  request: Request,
  response: Response,
  bytes: Buffer,
): Promise<void> {
  response.vary('Accept-Encoding').set('Cache-Control', DATA_CACHE_CONTROL);
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(await compressGzip(bytes));
  } else {
    response.send(bytes);
  }
}
