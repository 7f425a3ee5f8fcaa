import { planFieldsSchema } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { useAction } from '../../ui/useAction';
import { useToday } from '../../ui/useToday';
import type { PlanDetails } from './planCollection';
import { PublishSwitch } from './PublishSwitch';

const planDetailsSchema = planFieldsSchema.pick({ name: true, date: true, published: true });

/** The planner holds the form, so that closing the sheet keeps what the pilot has typed. */
export function usePlanDetailsForm(defaultValues: PlanDetails): UseFormReturn<PlanDetails> {
  return useForm({ resolver: zodResolver(planDetailsSchema), defaultValues });
}

interface SavePlanSheetProps {
  form: UseFormReturn<PlanDetails>;
  onSave(details: PlanDetails): void;
  onClose(): void;
}

export function SavePlanSheet({ form, onSave, onClose }: SavePlanSheetProps): ReactNode {
  const { control } = form;
  const today = useToday();
  const date = useController({ control, name: 'date' }).field;
  const published = useController({ control, name: 'published' }).field;
  const save = useAction(form.handleSubmit(onSave));
  return (
    <Sheet title="Plan details" closeLabel="Back" onClose={onClose}>
      <Screen>
        <FormTextField control={control} name="name" label="Name" selectTextOnFocus />
        <RowGroup>
          <SwitchRow
            title="Set a date"
            isOn={date.value !== null}
            onChange={(hasDate) => date.onChange(hasDate ? today : null)}
          />
        </RowGroup>
        {date.value !== null && (
          <DateTimeField label="Date" mode="date" value={date.value} onChange={date.onChange} />
        )}
        <PublishSwitch isOn={published.value} onChange={published.onChange} />
        <ErrorNotice error={save.error} />
        <Button label={published.value ? 'Save and publish' : 'Save'} onPress={save.run} />
      </Screen>
    </Sheet>
  );
}
