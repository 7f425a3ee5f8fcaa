import { wingClassSchema, type Competition } from '@flight-logger/contract';
import { formatDuration, formatNumber, HOUR_MS, type ScoringMethod } from '@flight-logger/core';

import { formatDate } from '../../ui/dates';
import { formatCount } from '../../ui/formatCount';
import type { Format } from '../profile/useFormat';
import { WING_CLASS_LABELS } from '../profile/wingClasses';

export const KIND_LABELS: Record<Competition['kind'], string> = {
  league: 'League',
  event: 'Event',
  challenge: 'Challenge',
};

export const SCORING_LABELS: Record<ScoringMethod, string> = {
  distance: 'Distance',
  points: 'Points',
  hours: 'Airtime',
  flights: 'Flights',
};

export const SCORING_DESCRIPTIONS: Record<ScoringMethod, string> = {
  distance: 'Total free distance',
  points: 'Total XC points',
  hours: 'Total airtime',
  flights: 'Number of flights',
};

export function formatScore(score: number, scoring: ScoringMethod, format: Format): string {
  switch (scoring) {
    case 'distance':
      return format.distance(score).text;
    case 'points':
      return `${formatNumber(score, 2)} pts`;
    case 'hours':
      return formatDuration(score * HOUR_MS);
    case 'flights':
      return formatCount(score, 'flight');
  }
}

export function formatDateRange({ startsAt, endsAt }: Competition): string {
  return startsAt === endsAt
    ? formatDate(startsAt)
    : `${formatDate(startsAt, 'date')} – ${formatDate(endsAt, 'date')}`;
}

export function describeScoring({ scoring, bestFlightCount }: Competition): string {
  const description = SCORING_DESCRIPTIONS[scoring];
  if (bestFlightCount === null) {
    return description;
  }
  return `${description}, best ${bestFlightCount === 1 ? 'flight' : `${bestFlightCount} flights`} only`;
}

export function describeWingClasses({ wingClasses }: Competition): string {
  return wingClasses.length === wingClassSchema.options.length
    ? 'All wing classes'
    : wingClasses.map((wingClass) => WING_CLASS_LABELS[wingClass]).join(', ');
}
