import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <Row style={styles.row}>
      {Icon && <Icon size={22} color={colors.accent} />}
      {leading}
      <Column gap="none" isFlexible>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Caption style={styles.subtitle}>{subtitle}</Caption>}
      </Column>
      {Boolean(value) && (
        <Text variant="label" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textSecondary} />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.border }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
  subtitle: { marginTop: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
