import type { Badge } from '@flight-logger/core';

import type { Format } from '../profile/useFormat';
import { METRICS } from '../stats/metrics';

/** Returns "50 km flight" or "31.1 mi flight". */
export function formatBadgeName({ name, metric, target }: Badge, format: Format): string {
  const targetText = METRICS[metric].formatValue(target, format).replace('.0 ', ' ');
  return name.replace('{target}', targetText);
}
