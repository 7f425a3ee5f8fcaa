import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from './Button';
import { Row } from './Stack';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY, useTheme } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="s" style={[styles.field, { backgroundColor: colors.surface }]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.m, borderRadius: RADIUS.m },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: TYPOGRAPHY.body.fontSize },
});
