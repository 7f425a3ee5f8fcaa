import { routes } from '@flight-logger/contract';

import { ApiClient } from '../../api/apiClient';
import { ApiError, NetworkError } from '../../api/errors';
import type { HttpServices } from '../../api/httpRequest';

/** Resolves with undefined if the server cannot be reached or cannot read its map data. */
export async function fetchAttributions(services: HttpServices): Promise<string[] | undefined> {
  try {
    const { attributions } = await new ApiClient(services).request(routes.getMapInfo);
    return attributions;
  } catch (error) {
    if (error instanceof NetworkError || error instanceof ApiError) {
      return undefined;
    }
    throw error;
  }
}
