import type { Flight } from '@flight-logger/contract';
import { formatLocalTime } from '@flight-logger/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '../../RuntimeContext';
import { useConfirm } from '../../ui/useConfirm';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useToday } from '../../ui/useToday';
import {
  useFlightDetailsForm,
  type FlightDetails,
  type FlightDetailsForm,
} from '../flights/FlightDetailsFields';
import { useFormat } from '../profile/useFormat';
import {
  createManualEntrySchema,
  findOverlappingFlight,
  type ManualEntry,
  type ManualEntryValues,
} from './manualFlight';

interface ManualFlightForm {
  entryForm: UseFormReturn<ManualEntryValues, unknown, ManualEntry>;
  detailsForm: FlightDetailsForm;
  /** Calls onValid if both forms are valid and the pilot accepts any new overlap. */
  submitForm(onValid: (entry: ManualEntry, details: FlightDetails) => void): Promise<void>;
  disableDiscardGuard(): void;
}

function describeOverlap({ startAt, endAt, utcOffsetMinutes }: Flight): string {
  const [start, end] = [startAt, endAt].map((instant) =>
    formatLocalTime(Date.parse(instant), utcOffsetMinutes),
  );
  return `You already have a flight from ${start} to ${end}. Only the longer of the two will count in your totals.`;
}

export function useManualFlightForm(
  entryValues: ManualEntryValues,
  details: FlightDetails,
  editedFlight?: Flight,
): ManualFlightForm {
  const { data } = useAccount();
  const confirm = useConfirm();
  const schema = createManualEntrySchema({
    units: useFormat().units,
    latestDate: useToday(),
    utcOffsetMinutes: editedFlight?.utcOffsetMinutes,
  });
  const entryForm = useForm({ resolver: zodResolver(schema), defaultValues: entryValues });
  const detailsForm = useFlightDetailsForm(details);
  const disableDiscardGuard = useDiscardGuard(
    entryForm.formState.isDirty || detailsForm.formState.isDirty,
  );

  async function confirmTimes(entry: ManualEntry): Promise<boolean> {
    const hasSameTimes =
      entry.startAt === editedFlight?.startAt && entry.endAt === editedFlight.endAt;
    const otherFlight = findOverlappingFlight(data, entry, editedFlight?.id);
    if (hasSameTimes || !otherFlight) {
      return true;
    }
    return confirm({
      title: 'Two flights at the same time',
      message: describeOverlap(otherFlight),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change time',
    });
  }

  const submitForm: ManualFlightForm['submitForm'] = (onValid) =>
    entryForm.handleSubmit(async (entry) => {
      if (await confirmTimes(entry)) {
        await detailsForm.handleSubmit((values) => onValid(entry, values))();
      }
    })();

  return { entryForm, detailsForm, submitForm, disableDiscardGuard };
}
