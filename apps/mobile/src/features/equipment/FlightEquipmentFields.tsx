import type { Equipment, EquipmentKind } from '@flight-logger/contract';
import type { FlightEquipment } from '@flight-logger/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { PickerField } from '../../ui/PickerField';
import type { Option } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { AddWingSheet } from './AddWingSheet';
import { compareEquipment, getEquipmentName } from './equipment';
import { FLIGHT_EQUIPMENT_FIELDS, KIND_LABELS } from './kinds';

interface FlightEquipmentFieldsProps {
  value: FlightEquipment;
  onChange(fieldName: keyof FlightEquipment, itemId: string | null): void;
}

/** Retired items come last, and stay available for old flights. */
export function getEquipmentOptions(
  items: readonly Equipment[],
  kind: EquipmentKind,
): Option<string | null>[] {
  return items
    .filter((item) => item.kind === kind)
    .sort(compareEquipment)
    .map((item) => ({
      value: item.id,
      label: item.retired ? `${getEquipmentName(item)} (retired)` : getEquipmentName(item),
    }));
}

/** The wing of a flight, and its harness, reserve and motor if the pilot owns any. */
export function FlightEquipmentFields({ value, onChange }: FlightEquipmentFieldsProps): ReactNode {
  const items = useEntities(useAccount().data.equipment);
  const [isAddingWing, setIsAddingWing] = useState(false);
  const [wingPicker, ...otherPickers] = FLIGHT_EQUIPMENT_FIELDS.map(({ kind, fieldName }) => {
    const options = getEquipmentOptions(items, kind);
    return (
      options.length > 0 && (
        <PickerField
          key={kind}
          label={KIND_LABELS[kind].singular}
          options={[...options, { value: null, label: 'None' }]}
          value={value[fieldName]}
          onChange={(itemId) => onChange(fieldName, itemId)}
        />
      )
    );
  });
  const addButton = (
    <Button
      label={wingPicker ? 'Add' : 'Add a wing'}
      accessibilityLabel="Add a wing"
      icon={Plus}
      variant="secondary"
      onPress={() => setIsAddingWing(true)}
    />
  );

  return (
    <>
      {wingPicker ? (
        <Row gap="s" style={styles.wingRow}>
          <Column isFlexible>{wingPicker}</Column>
          {addButton}
        </Row>
      ) : (
        <Field label="Wing">{addButton}</Field>
      )}
      {otherPickers}
      {isAddingWing && (
        <AddWingSheet
          onAdded={(wingId) => onChange('equipmentId', wingId)}
          onClose={() => setIsAddingWing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wingRow: { alignItems: 'flex-end' },
});
