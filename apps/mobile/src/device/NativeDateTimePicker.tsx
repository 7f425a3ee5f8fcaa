import { formatLocalTime, getLocalDate } from '@flight-logger/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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
  const formatValue = isDate ? getLocalDate : formatLocalTime;
  const pickerProps = {
    mode,
    // Hermes and the system disagree on past local times wherever the UTC offset has changed.
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2001-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(formatValue(date.getTime(), 0)),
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
