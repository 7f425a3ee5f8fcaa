import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../apps/mobile/src/services/views';

export function FakeDateTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
