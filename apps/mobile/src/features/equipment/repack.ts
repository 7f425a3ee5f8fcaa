import { DEFAULT_REPACK_INTERVAL_MONTHS, type Equipment } from '@flight-logger/contract';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { getPhoneDate } from '../../ui/dates';

/** A reserve is overdue from the day after repackDueAt. */
export function isRepackOverdue({ kind, retired, repackDueAt }: Equipment, today: string): boolean {
  return kind === 'reserve' && !retired && repackDueAt !== null && repackDueAt < today;
}

export function getNextRepackDate(repackDate: string, intervalMonths: number | null): string {
  const dueDate = addMonths(parseISO(repackDate), intervalMonths ?? DEFAULT_REPACK_INTERVAL_MONTHS);
  return getPhoneDate(dueDate.getTime());
}
