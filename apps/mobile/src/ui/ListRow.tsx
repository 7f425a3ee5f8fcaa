import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { keepPhrasesTogether } from './keepPhrasesTogether';
import { Column, Row } from './Stack';
import { Switch } from './Switch';
import { Caption, Text } from './Text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** At the right, or under the subtitle when the text is large. */
  value?: string;
  /** Replaces value and the chevron, in a row that needs the width. */
  figures?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle = '',
  icon: Icon,
  leading,
  value,
  figures,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const hasChevron = onPress !== undefined && !figures;
  const besideStyle = figures ? styles.figures : styles.value;
  const valueContent = Boolean(figures ?? value) && (
    <Column gap="none" style={hasLargeText ? styles.stacked : besideStyle}>
      {figures ?? (
        <Text variant="label" numberOfLines={2}>
          {value}
        </Text>
      )}
    </Column>
  );
  const content = (
    <Row style={styles.row}>
      {Icon && <Icon size={22} color={colors.accent} />}
      {leading}
      <Column gap="none" isFlexible>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Caption style={styles.subtitle}>{keepPhrasesTogether(subtitle)}</Caption>
        )}
        {hasLargeText && valueContent}
      </Column>
      {!hasLargeText && valueContent}
      {trailing ?? (hasChevron && <ChevronRight size={18} color={colors.textSecondary} />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch label={rowProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
  subtitle: { marginTop: 2 },
  value: { maxWidth: '45%', alignItems: 'flex-end' },
  figures: { maxWidth: '35%', alignItems: 'flex-end' },
  stacked: { alignItems: 'flex-start' },
});
