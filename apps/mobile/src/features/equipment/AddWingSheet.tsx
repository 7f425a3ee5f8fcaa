import { equipmentFieldsSchema } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount, useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { useAction } from '../../ui/useAction';
import { addEquipment } from './equipment';

const formSchema = equipmentFieldsSchema.pick({ make: true, model: true });

interface AddWingSheetProps {
  onAdded(wingId: string): void;
  onClose(): void;
}

/** Adds a wing by name, above a flight's form. */
export function AddWingSheet({ onAdded, onClose }: AddWingSheetProps): ReactNode {
  const services = useServices();
  const { data } = useAccount();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { make: '', model: '' },
  });
  const save = useAction(
    handleSubmit((values) => {
      onAdded(addEquipment(services, data, { kind: 'wing', ...values }).id);
      onClose();
    }),
  );

  return (
    <Sheet title="New wing" onClose={formState.isDirty ? () => save.run() : onClose}>
      <Screen>
        <FormTextField control={control} name="make" label="Make" autoCorrect={false} autoFocus />
        <FormTextField
          control={control}
          name="model"
          label="Model"
          hint="You can add its earlier hours later, in Profile under Equipment."
          autoCorrect={false}
        />
        <ErrorNotice error={save.error} />
        <Button label="Save wing" onPress={save.run} />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </Screen>
    </Sheet>
  );
}
