import {
  equipmentKindSchema,
  getDefaultEquipmentFields,
  type EquipmentFields,
  type EquipmentKind,
} from '@flight-logger/contract';
import { hasEquipment } from '@flight-logger/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount, useServices } from '../../RuntimeContext';
import { getChangedFields } from '../../sync/getChangedFields';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { PickerField } from '../../ui/PickerField';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useOwnFlights } from '../flights/queries';
import { useFormat } from '../profile/useFormat';
import { addEquipment } from './equipment';
import { createEquipmentFormSchema, getEquipmentFormValues } from './equipmentForm';
import { PriorUsageFields, ReserveFields, WingFields } from './KindFields';
import { hasUsage, KIND_LABELS } from './kinds';
import { OptionalDateField } from './OptionalDateField';

const KIND_OPTIONS = equipmentKindSchema.options.map((value) => ({
  value,
  label: KIND_LABELS[value].singular,
}));

function DeleteItemButton({ itemId, onDeleted }: { itemId: string; onDeleted(): void }): ReactNode {
  const { equipment } = useAccount().data;
  const confirm = useConfirm();
  const hasFlights = useOwnFlights().some((flight) => hasEquipment(flight, itemId));
  const deleteItem = useAction(async () => {
    if (await confirm({ title: 'Delete this item?', confirmLabel: 'Delete' })) {
      equipment.delete(itemId);
      onDeleted();
    }
  });
  // An item that flights name can only be retired, so that they keep its name.
  if (hasFlights) {
    return null;
  }
  return (
    <>
      <ErrorNotice error={deleteItem.error} />
      <Button label="Delete item" variant="danger" onPress={deleteItem.run} />
    </>
  );
}

/** Edits an item, or adds one if itemId is absent. */
export function EditEquipmentScreen({ route }: StaticScreenProps<{ itemId?: string }>): ReactNode {
  const { itemId } = route.params;
  const { data } = useAccount();
  const services = useServices();
  const navigation = useNavigation();
  const { units } = useFormat();
  const [{ schema, initialValues }] = useState(() => {
    const item = itemId ? data.equipment.get(itemId) : undefined;
    const fields = item ?? getDefaultEquipmentFields('wing', data.profile.get().wingClass);
    return {
      schema: createEquipmentFormSchema(units),
      initialValues: getEquipmentFormValues(fields, units),
    };
  });
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });
  const kind = useWatch({ control, name: 'kind' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  /** Clears the previous kind's fields, where invalid text would block saving once it is hidden. */
  function changeKind(newKind: EquipmentKind): void {
    if (newKind !== kind) {
      const { make, model, purchasedAt, retired } = getValues();
      const values = { ...initialValues, kind: newKind, make, model, purchasedAt, retired };
      reset(values, { keepDefaultValues: true });
    }
  }

  function closeForm(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  function saveItem(fields: EquipmentFields): void {
    if (itemId) {
      // Both sides pass through the same unit conversion, so its rounding is not taken for an edit.
      data.equipment.update(itemId, getChangedFields(schema.parse(initialValues), fields));
    } else {
      addEquipment(services, data, fields);
    }
    closeForm();
  }
  const save = useAction(handleSubmit(saveItem));

  return (
    <Screen>
      {itemId ? (
        <ScreenHeader title="Edit equipment" />
      ) : (
        <PickerField label="Kind" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      )}
      <FieldRow>
        <FormTextField control={control} name="make" label="Make" autoCorrect={false} />
        <FormTextField control={control} name="model" label="Model" autoCorrect={false} />
      </FieldRow>
      {kind === 'wing' && <WingFields control={control} />}
      {kind === 'reserve' && <ReserveFields control={control} />}
      {hasUsage(kind) && <PriorUsageFields control={control} />}
      <OptionalDateField control={control} name="purchasedAt" label="Bought on" />
      <Controller
        control={control}
        name="retired"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              title="Retired"
              subtitle="Keeps its flights and hours, and is no longer suggested."
              isOn={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
      <ErrorNotice error={save.error} />
      <Button label="Save" onPress={save.run} />
      {itemId !== undefined && <DeleteItemButton itemId={itemId} onDeleted={closeForm} />}
    </Screen>
  );
}
