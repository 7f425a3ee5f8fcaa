import { selectPeriodFlights, sumFlights, sumFlightsByMonth } from '@flight-logger/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useOwnFlights } from '../flights/queries';
import { MonthlyChart } from './MonthlyChart';
import { TotalsGrid } from './TotalsGrid';

/** years is newest first and not empty. */
export function YearCard({ years }: { years: string[] }): ReactNode {
  const flights = useOwnFlights();
  const [selectedYear, setSelectedYear] = useState(years[0]);
  const yearIndex = Math.max(0, years.indexOf(selectedYear));
  const year = years[yearIndex];
  const { totals, monthlyTotals } = useMemo(() => {
    const yearFlights = selectPeriodFlights(flights, year);
    return { totals: sumFlights(yearFlights), monthlyTotals: sumFlightsByMonth(yearFlights) };
  }, [flights, year]);
  return (
    <Card>
      <Row style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous year"
          isDisabled={yearIndex === years.length - 1}
          onPress={() => setSelectedYear(years[yearIndex + 1])}
        />
        <Text role="heading" variant="heading">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next year"
          isDisabled={yearIndex === 0}
          onPress={() => setSelectedYear(years[yearIndex - 1])}
        />
      </Row>
      <TotalsGrid totals={totals} />
      <MonthlyChart monthlyTotals={monthlyTotals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  yearRow: { justifyContent: 'space-between', margin: -SPACING.s },
});
