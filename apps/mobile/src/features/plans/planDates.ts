import type { Plan } from '@flight-logger/contract';
import { DAY_MS } from '@flight-logger/core';

import { formatDate } from '../../ui/dates';

const PLAN_GROUPS = ['Upcoming', 'No date', 'Past'] as const;
type PlanGroup = (typeof PLAN_GROUPS)[number];

/** today and the other dates in this file are calendar dates, YYYY-MM-DD. */
export function getPlanGroup({ date }: Plan, today: string): PlanGroup {
  if (date === null) {
    return 'No date';
  }
  return date >= today ? 'Upcoming' : 'Past';
}

function getDayOffset(date: string, today: string): number {
  return (Date.parse(date) - Date.parse(today)) / DAY_MS;
}

/** Orders by group, and within a group by nearness to today, then by name. */
export function sortPlans(plans: readonly Plan[], today: string): Plan[] {
  const getGroupIndex = (plan: Plan): number => PLAN_GROUPS.indexOf(getPlanGroup(plan, today));
  const getDayCount = (plan: Plan): number => Math.abs(getDayOffset(plan.date ?? today, today));
  return [...plans].sort(
    (first, second) =>
      getGroupIndex(first) - getGroupIndex(second) ||
      getDayCount(first) - getDayCount(second) ||
      first.name.localeCompare(second.name),
  );
}

export function formatPlanDate(date: string, today: string): string {
  const dayOffset = getDayOffset(date, today);
  if (dayOffset === 0) {
    return 'Today';
  }
  if (dayOffset === 1) {
    return 'Tomorrow';
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'dayOfYear' : 'date');
}
