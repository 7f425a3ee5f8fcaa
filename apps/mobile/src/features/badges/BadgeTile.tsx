import type { BadgeMetric, BadgeStatus } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../RuntimeContext';
import type { DialogButton } from '../../services/system';
import { formatDate } from '../../ui/dates';
import { ProgressBar } from '../../ui/ProgressBar';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../../ui/useAction';
import { useFormat } from '../profile/useFormat';
import { METRICS } from '../stats/metrics';
import { BadgeIcon } from './BadgeIcon';
import { formatBadgeName } from './badgeName';

const RULE_FORMATTERS: Record<BadgeMetric, (target: string) => string> = {
  flightCount: (target) => (target === '1' ? 'Log a flight.' : `Log ${target} flights.`),
  totalAirtime: (target) => `Reach a total airtime of ${target}.`,
  totalDistance: (target) => `Reach a total of ${target} of free distance.`,
  siteCount: (target) => `Fly from ${target} different sites.`,
  calendarMonthCount: () => 'Fly in each month from January to December, in any years.',
  freeDistance: (target) => `Fly ${target} of free distance in one flight with a track.`,
  faiTriangle: (target) => `Score a flight as an FAI triangle of ${target}.`,
  airtime: (target) => `Stay up for ${target} in one flight with a track.`,
  gain: (target) => `Climb ${target} above an earlier low point of the same flight.`,
};

// Three tiles share a row. A tap shows the same text at the pilot's full text size.
const MAX_FONT_SCALE = 1.3;

/** A badge with its date or its progress. A tap shows its rule. */
export function BadgeTile({ badge }: { badge: BadgeStatus }): ReactNode {
  const { dialogs } = useServices();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { metric, target, value, earningFlight } = badge;
  const name = formatBadgeName(badge, format);
  const { icon, formatValue, isCount } = METRICS[metric];
  const progressText = isCount ? `${value} of ${target}` : formatValue(value, format);
  const caption = earningFlight ? formatDate(earningFlight.localDate, 'date') : progressText;
  const status = earningFlight ? `Earned on ${caption}` : `Locked, ${caption} so far`;

  const showRule = useAction(async () => {
    const buttons: DialogButton<string | undefined>[] = [
      { label: 'Close', choice: undefined, style: 'cancel' },
    ];
    if (earningFlight) {
      buttons.push({ label: 'Open flight', choice: earningFlight.id });
    }
    const rule = RULE_FORMATTERS[metric](formatValue(target, format));
    const flightId = await dialogs.showDialog({
      title: name,
      message: `${rule}\n${status}.`,
      buttons,
    });
    if (flightId) {
      navigate('FlightDetail', { flightId });
    }
  });

  return (
    <Touchable aria-label={`${name}: ${status}`} onPress={() => showRule.run()} style={styles.tile}>
      <BadgeIcon icon={icon} size={60} isEarned={earningFlight !== undefined} />
      <Text variant="captionBold" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {name}
      </Text>
      {!earningFlight && (
        <ProgressBar progress={value / target} accessibilityLabel={`Progress to ${name}`} />
      )}
      <Caption maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {caption}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.s },
  text: { textAlign: 'center', marginHorizontal: -SPACING.s },
});
