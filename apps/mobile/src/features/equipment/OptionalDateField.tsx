import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/Stack';
import { useToday } from '../../ui/useToday';
import type { EquipmentFormControl } from './equipmentForm';

interface OptionalDateFieldProps {
  control: EquipmentFormControl;
  name: 'purchasedAt' | 'repackDueAt';
  label: string;
}

export function OptionalDateField({ control, name, label }: OptionalDateFieldProps): ReactNode {
  const { field } = useController({ control, name });
  const today = useToday();
  if (field.value === null) {
    return (
      <Field label={label}>
        <Button
          label="Set date"
          accessibilityLabel={`${label}: set date`}
          variant="secondary"
          onPress={() => field.onChange(today)}
        />
      </Field>
    );
  }
  return (
    <Row gap="s" style={styles.row}>
      <Column isFlexible>
        <DateTimeField label={label} mode="date" value={field.value} onChange={field.onChange} />
      </Column>
      <IconButton
        icon={X}
        accessibilityLabel={`${label}: remove date`}
        onPress={() => field.onChange(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
});
