import { normalizeSearchText } from '../text';
import { BADGES, type Badge, type BadgeMetric } from './badgeDefinitions';
import { selectCountedFlights } from './countedFlights';
import type { LogbookFlight } from './logbookFlight';
import { VALUE_GETTERS } from './personalBests';

export interface BadgeStatus extends Badge {
  /** The pilot's current value of the badge's metric. */
  value: number;
  /** The flight that reached the target. Its date is the date on which the badge was earned. */
  earningFlight?: LogbookFlight;
}

/** values[index] is the value of a metric after flights[index]. */
interface MetricHistory {
  flights: LogbookFlight[];
  values: number[];
}

function accumulateValues(
  flights: LogbookFlight[],
  getNextValue: (value: number, flight: LogbookFlight) => number,
): MetricHistory {
  const values: number[] = [];
  let value = 0;
  for (const flight of flights) {
    value = getNextValue(value, flight);
    values.push(value);
  }
  return { flights, values };
}

function countSites(flights: LogbookFlight[]): MetricHistory {
  const siteNames = new Set<string>();
  const normalizedNames = new Set<string>();
  return accumulateValues(flights, (_count, { siteName }) => {
    if (siteName !== '' && !siteNames.has(siteName)) {
      siteNames.add(siteName);
      normalizedNames.add(normalizeSearchText(siteName));
    }
    return normalizedNames.size;
  });
}

function countCalendarMonths(flights: LogbookFlight[]): MetricHistory {
  const months = new Set<string>();
  return accumulateValues(
    flights,
    (_count, { localDate }) => months.add(localDate.slice(5, 7)).size,
  );
}

function getMetricHistories(flights: readonly LogbookFlight[]): Record<BadgeMetric, MetricHistory> {
  const totalsFlights = selectCountedFlights(flights, 'totals');
  const bestsFlights = selectCountedFlights(flights, 'bests');
  const accumulateSum = (getValue: (flight: LogbookFlight) => number): MetricHistory =>
    accumulateValues(totalsFlights, (sum, flight) => sum + getValue(flight));
  const accumulateMaximum = (getValue: (flight: LogbookFlight) => number): MetricHistory =>
    accumulateValues(bestsFlights, (maximum, flight) => Math.max(maximum, getValue(flight)));
  return {
    flightCount: accumulateSum(() => 1),
    totalAirtime: accumulateSum(VALUE_GETTERS.airtime),
    totalDistance: accumulateSum(VALUE_GETTERS.freeDistance),
    siteCount: countSites(totalsFlights),
    calendarMonthCount: countCalendarMonths(totalsFlights),
    freeDistance: accumulateMaximum(VALUE_GETTERS.freeDistance),
    faiTriangle: accumulateMaximum(VALUE_GETTERS.faiTriangle),
    airtime: accumulateMaximum(VALUE_GETTERS.airtime),
    gain: accumulateMaximum(VALUE_GETTERS.gain),
  };
}

/** Returns every badge, earned or not. Nothing is stored, so an edit or a deletion takes effect. */
export function evaluateBadges(flights: readonly LogbookFlight[]): BadgeStatus[] {
  const histories = getMetricHistories(flights);
  return BADGES.map((badge) => {
    const history = histories[badge.metric];
    const value = history.values.at(-1) ?? 0;
    if (value < badge.target) {
      return { ...badge, value };
    }
    const earningIndex = history.values.findIndex((pastValue) => pastValue >= badge.target);
    return { ...badge, value, earningFlight: history.flights[earningIndex] };
  });
}
