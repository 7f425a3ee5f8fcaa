import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../ui/dates';
import { Section } from '../../ui/Section';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { AirspaceItem } from './AirspaceDetails';
import { AirspaceSheet } from './AirspaceSheet';
import { CategorySwitches } from './CategorySwitches';
import { COVERAGE_PROBLEMS, formatSourceNames } from './labels';
import type { LoadedRegion } from './useAirspaceRegion';

interface AirspaceBarProps {
  /** The data that the map shows. */
  view: LoadedRegion;
  /** The airspaces to list, with the data in which they were sought. */
  list?: LoadedRegion & { summary: string; introduction: string; items: AirspaceItem[] };
  /** A control at the right. */
  trailing?: ReactNode;
}

function getViewProblem({ coverage }: LoadedRegion): string | undefined {
  return coverage === 'tooLarge' ? 'Zoom in to see airspace' : COVERAGE_PROBLEMS[coverage];
}

function formatSources({ region: { sources } }: LoadedRegion): string {
  const [oldestDate] = sources.map(({ date }) => date).sort();
  return `${formatDate(oldestDate, 'date')} · No NOTAM data · ${formatSourceNames(sources)}`;
}

/** Under a map: the date of its airspace, or what is missing. It opens the list and the filters. */
export function AirspaceBar({ view, list, trailing }: AirspaceBarProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const problem = (list && COVERAGE_PROBLEMS[list.coverage]) ?? getViewProblem(view);
  return (
    <Row gap="s" style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <Column gap="none" isFlexible>
          <Text variant="captionBold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {list?.summary ?? 'Airspace'}
          </Text>
          <Caption
            color={problem ? 'warning' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {problem ?? formatSources(list ?? view)}
          </Caption>
        </Column>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Touchable>
      {trailing}
      {isOpen && (
        <AirspaceSheet
          title="Airspace"
          {...(list ?? { ...view, items: [] })}
          onClose={() => setIsOpen(false)}
        >
          <Section title="Show on maps">
            <CategorySwitches preference="mapCategories" />
          </Section>
        </AirspaceSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACING.l, paddingRight: SPACING.s },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
