import {
  followLinkFieldsSchema,
  MAX_FOLLOW_LINK_DURATION_HOURS,
  routes,
} from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

const DURATION_OPTIONS = [
  { value: 24, label: '1 day' },
  { value: 7 * 24, label: '1 week' },
  { value: MAX_FOLLOW_LINK_DURATION_HOURS, label: '30 days' },
];

export function FollowLinkForm({ onCreate }: { onCreate(): Promise<void> }): ReactNode {
  const { api } = useAccount();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(followLinkFieldsSchema),
    defaultValues: { label: '', durationHours: 24 },
  });
  const duration = useController({ control, name: 'durationHours' }).field;
  useDiscardGuard(Boolean(formState.dirtyFields.label));
  const create = useAction(
    handleSubmit(async (body) => {
      await api.request(routes.createFollowLink, { body });
      reset();
      await onCreate();
    }),
  );
  return (
    <Card>
      <FormTextField
        control={control}
        name="label"
        label="Who is it for?"
        hint="Only you see this."
      />
      <ChoiceField
        label="Valid for"
        options={DURATION_OPTIONS}
        value={duration.value}
        onChange={duration.onChange}
      />
      <ErrorNotice error={create.error} />
      <Button label="Create link" isPending={create.isPending} onPress={create.run} />
    </Card>
  );
}
