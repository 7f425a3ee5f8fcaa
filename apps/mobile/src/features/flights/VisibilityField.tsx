import type { Visibility } from '@flight-logger/contract';
import type { ReactNode } from 'react';

import { ChoiceField } from '../../ui/Field';
import type { Option } from '../../ui/SegmentedControl';

const OPTIONS: Option<Visibility>[] = [
  { value: 'private', label: 'Private' },
  { value: 'friends', label: 'Friends' },
  { value: 'public', label: 'Public' },
];

const HINT_BY_VISIBILITY: Record<Visibility, string> = {
  private: 'Only you see the flight. It does not score in competitions.',
  friends: 'Your friends see the flight from takeoff to landing, without your notes.',
  public: 'Every pilot sees the flight from takeoff to landing, without your notes.',
};

interface VisibilityFieldProps {
  label?: string;
  value: Visibility;
  onChange(visibility: Visibility): void;
}

export function VisibilityField({
  label = 'Visibility',
  value,
  onChange,
}: VisibilityFieldProps): ReactNode {
  return (
    <ChoiceField
      label={label}
      hint={HINT_BY_VISIBILITY[value]}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
