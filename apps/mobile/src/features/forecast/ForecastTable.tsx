import {
  COMPASS_POINTS,
  formatNumber,
  getTimeOfDay,
  hasMatchingWind,
  type CompassPoint,
  type ForecastHour,
} from '@flight-logger/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { RADIUS, useTheme, type ColorName } from '../../ui/theme';
import { useFormat, type Format } from '../profile/useFormat';

const ROW_LABELS = ['Hour', '', 'From', 'Wind', 'Gusts', 'Cloud %', 'Rain %'];
const FIRST_VISIBLE_TIME = '10:00';
const MIN_COLUMN_WIDTH_PT = 32;
const CELL_HEIGHT_PT = 34;
const STRONG_GUST_KMH = 25;
const SEVERE_GUST_KMH = 35;

function formatPercentage(value: number | null): string {
  return value === null ? '–' : formatNumber(value);
}

function getGustColor(gustKmh: number | null): ColorName {
  const shownKmh = Math.round(gustKmh ?? 0);
  if (shownKmh >= SEVERE_GUST_KMH) {
    return 'danger';
  }
  return shownKmh >= STRONG_GUST_KMH ? 'warning' : 'text';
}

function describeHour(hour: ForecastHour, isMatch: boolean, format: Format): string {
  return [
    getTimeOfDay(hour),
    hour.wind_dir && `from ${hour.wind_dir}`,
    isMatch && 'direction matches',
    `wind ${format.speed(hour.wind_kph).text}`,
    `gusts ${format.speed(hour.gust_kph).text}`,
    `cloud ${formatPercentage(hour.cloud)}%`,
    `rain ${formatPercentage(hour.chance_of_rain)}%`,
  ]
    .filter(Boolean)
    .join(', ');
}

interface CellProps {
  text: string;
  color?: ColorName;
  isBold?: boolean;
}

function Cell({ text, color = 'text', isBold }: CellProps): ReactNode {
  return (
    <View style={styles.cell}>
      <Caption
        variant={isBold ? 'captionBold' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.8}
      >
        {text}
      </Caption>
    </View>
  );
}

/** Points the way that the wind blows. */
function WindArrow({ windDir, isMatch }: { windDir: CompassPoint; isMatch: boolean }): ReactNode {
  const { colors } = useTheme();
  const fromDeg = (360 * COMPASS_POINTS.indexOf(windDir)) / COMPASS_POINTS.length;
  return (
    <View style={styles.cell}>
      <View style={[styles.arrow, isMatch && { backgroundColor: colors.accent }]}>
        <View style={{ transform: [{ rotate: `${fromDeg}deg` }] }}>
          <ArrowDown size={16} color={isMatch ? colors.onFill : colors.textSecondary} />
        </View>
      </View>
    </View>
  );
}

interface ForecastTableProps {
  hours: ForecastHour[];
  windDirs: CompassPoint[];
}

export function ForecastTable({ hours, windDirs }: ForecastTableProps): ReactNode {
  const format = useFormat();
  const scrollView = useRef<ScrollView>(null);
  const minColumnWidth = MIN_COLUMN_WIDTH_PT * Math.max(1, useWindowDimensions().fontScale);
  const [viewWidth, setViewWidth] = useState(minColumnWidth);
  // Only whole columns show: a gust of 36 that the edge cuts off would read as 3.
  const width = viewWidth / Math.max(1, Math.floor(viewWidth / minColumnWidth));
  const earlyHourCount = hours.filter((hour) => getTimeOfDay(hour) < FIRST_VISIBLE_TIME).length;

  function renderHour(hour: ForecastHour): ReactNode {
    const isMatch = hasMatchingWind(hour, windDirs);
    const gustColor = getGustColor(hour.gust_kph);
    return (
      <View
        key={hour.time}
        accessible
        aria-label={describeHour(hour, isMatch, format)}
        style={[styles.column, { width }]}
      >
        <Cell text={getTimeOfDay(hour).replace(':00', '')} />
        {hour.wind_dir ? <WindArrow windDir={hour.wind_dir} isMatch={isMatch} /> : <Cell text="" />}
        <Cell text={hour.wind_dir ?? '–'} />
        <Cell text={format.speed(hour.wind_kph).value} isBold />
        <Cell
          text={format.speed(hour.gust_kph).value}
          color={gustColor}
          isBold={gustColor !== 'text'}
        />
        <Cell text={formatPercentage(hour.cloud)} />
        <Cell text={formatPercentage(hour.chance_of_rain)} />
      </View>
    );
  }

  return (
    <Row gap="xs">
      <View aria-hidden>
        {ROW_LABELS.map((label) => (
          <Cell key={label} text={label} color="textSecondary" />
        ))}
      </View>
      <ScrollView
        ref={scrollView}
        horizontal
        persistentScrollbar
        style={styles.hours}
        snapToInterval={width}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        onContentSizeChange={() =>
          scrollView.current?.scrollTo({ x: earlyHourCount * width, animated: false })
        }
      >
        {hours.map(renderHour)}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  hours: { flex: 1 },
  column: { alignItems: 'center' },
  cell: { height: CELL_HEIGHT_PT, justifyContent: 'center' },
  arrow: { padding: 6, borderRadius: RADIUS.s },
});
