import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/views';
import { Button } from '../ui/Button';
import { formatDate } from '../ui/dates';
import { Row } from '../ui/Stack';

export function NativeDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    value: parseISO(isDate ? `${value}T12:00` : `2001-01-01T${value}`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, isDate ? 'yyyy-MM-dd' : 'HH:mm')),
  };
  if (Platform.OS === 'ios') {
    return (
      <Row>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accessibilityLabel={accessibilityLabel}
        />
      </Row>
    );
  }
  const label = isDate ? formatDate(value) : value;
  return (
    <Button
      label={label}
      accessibilityLabel={`${accessibilityLabel}: ${label}`}
      variant="secondary"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
