import { createQuantity, formatNumber, HOUR_MS, type FlightTotals } from '@flight-logger/core';
import type { ReactNode } from 'react';

import { StatGrid } from '../../ui/StatGrid';
import { useFormat } from '../profile/useFormat';

// From this value on, a total rounds to two digits and needs no decimal.
const WHOLE_TOTAL_THRESHOLD = 9.95;

export function formatTotal(total: number): string {
  return formatNumber(total, Number.isInteger(total) || total >= WHOLE_TOTAL_THRESHOLD ? 0 : 1);
}

interface TotalsGridProps {
  totals: FlightTotals;
  /** Names what was summed, where no heading does. */
  scopeLabel?: string;
}

export function TotalsGrid({ totals, scopeLabel }: TotalsGridProps): ReactNode {
  const format = useFormat();
  const countUnit = totals.flightCount === 1 ? 'flight' : 'flights';
  return (
    <StatGrid
      stats={[
        {
          label: scopeLabel ?? 'Flights',
          quantity: createQuantity(formatNumber(totals.flightCount), scopeLabel ? countUnit : ''),
        },
        {
          label: 'Airtime',
          quantity: createQuantity(formatTotal(totals.airtimeMs / HOUR_MS), 'h'),
        },
        { label: 'Distance', quantity: format.distance(totals.distanceM) },
      ]}
    />
  );
}
