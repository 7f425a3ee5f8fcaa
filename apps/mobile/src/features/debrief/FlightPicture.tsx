import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDate } from '../../ui/dates';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DARK_THEME, SPACING, type ColorName, type TYPOGRAPHY } from '../../ui/theme';
import { getFlightTitle } from '../flights/FlightRow';
import { useFormat } from '../profile/useFormat';
import type { LoadedTrack } from '../replay/TrackLoader';
import {
  formatRouteFigures,
  getHeadlineStats,
  getVerticalFigures,
  LABEL_BY_ROUTE_TYPE,
} from './labels';
import { TrackDrawing } from './TrackDrawing';

const MAX_WIDTH_PT = 350;
const PADDING_PT = SPACING.l;

interface PictureTextProps {
  variant: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  children: ReactNode;
}

/** The picture is the same whatever the phone's theme and text size. */
function PictureText({ color = 'text', ...props }: PictureTextProps): ReactNode {
  return <Text {...props} allowFontScaling={false} style={{ color: DARK_THEME.colors[color] }} />;
}

/** The view that is shared as a picture. It needs no map tiles. */
export function FlightPicture({
  flight,
  points,
  ref,
}: LoadedTrack & { ref: Ref<View> }): ReactNode {
  const format = useFormat();
  const widthPt = Math.min(MAX_WIDTH_PT, useWindowDimensions().width - 2 * SPACING.l);
  const pilotName = 'pilotName' in flight ? flight.pilotName : '';
  const stats = [
    ...getHeadlineStats(flight, format),
    { label: 'Max altitude', quantity: format.altitude(getVerticalFigures(flight).maxAltM) },
  ];
  return (
    <View ref={ref} collapsable={false} style={[styles.picture, { width: widthPt }]}>
      <View>
        <PictureText variant="figure">{getFlightTitle(flight)}</PictureText>
        <PictureText variant="caption" color="textSecondary">
          {[pilotName, formatDate(flight.localDate)].filter(Boolean).join(' · ')}
        </PictureText>
      </View>
      <TrackDrawing points={points} widthPt={widthPt - 2 * PADDING_PT} />
      <Row gap="s" style={styles.stats}>
        {stats.map(({ label, quantity }) => (
          <View key={label}>
            <PictureText variant="caption" color="textSecondary">
              {label}
            </PictureText>
            <PictureText variant="figure">
              {quantity.value}
              <PictureText
                variant="caption"
                color="textSecondary"
              >{` ${quantity.unit}`}</PictureText>
            </PictureText>
          </View>
        ))}
      </Row>
      {flight.xcRoute && (
        <PictureText variant="captionBold" color="accent">
          {LABEL_BY_ROUTE_TYPE[flight.xcRoute.routeType]} ·{' '}
          {formatRouteFigures(flight.xcRoute, format)}
        </PictureText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignSelf: 'center',
    gap: SPACING.s,
    padding: PADDING_PT,
    backgroundColor: DARK_THEME.colors.background,
  },
  stats: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
