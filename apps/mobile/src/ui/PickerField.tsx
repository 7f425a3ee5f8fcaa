import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from './Card';
import { Field, type FieldProps } from './Field';
import { ListRow } from './ListRow';
import { Screen } from './Screen';
import type { SegmentedControlProps } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface PickerButtonProps extends FieldProps {
  valueLabel: string;
  onPress(): void;
}

/** A field that shows the current choice and opens a Sheet to change it. */
export function PickerButton({ valueLabel, onPress, ...fieldProps }: PickerButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel}`}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Text numberOfLines={1} style={styles.value}>
          {valueLabel}
        </Text>
        <ChevronsUpDown size={18} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );
}

/** One choice among more options than a ChoiceField can show. */
export function PickerField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerButton
        {...fieldProps}
        valueLabel={selectedOption?.label ?? 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <Screen>
            <RowGroup>
              {options.map((option) => (
                <ListRow
                  key={String(option.value)}
                  title={option.label}
                  trailing={
                    option === selectedOption && (
                      <Check aria-label="Selected" size={20} color={colors.accent} />
                    )
                  }
                  onPress={() => selectValue(option.value)}
                />
              ))}
            </RowGroup>
          </Screen>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: SPACING.m,
    borderWidth: 1,
    borderRadius: RADIUS.m,
  },
  value: { flex: 1 },
});
