import { evaluateBadges, type BadgeStatus } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useOwnFlights } from '../flights/queries';
import { BadgeTile } from './BadgeTile';

function BadgeGrid({ badges }: { badges: BadgeStatus[] }): ReactNode {
  return (
    <Card style={styles.grid}>
      {badges.map((badge) => (
        <View key={badge.code} style={styles.cell}>
          <BadgeTile badge={badge} />
        </View>
      ))}
    </Card>
  );
}

export function BadgesSection(): ReactNode {
  const flights = useOwnFlights();
  const badges = useMemo(() => evaluateBadges(flights), [flights]);
  const earnedBadges = badges.filter(({ earningFlight }) => earningFlight);
  const lockedBadges = badges
    .filter(({ earningFlight }) => !earningFlight)
    .sort((first, second) => second.value / second.target - first.value / first.target);
  return (
    <Screen>
      {earnedBadges.length > 0 && (
        <Section
          title="Earned"
          trailing={<Caption>{`${earnedBadges.length} of ${badges.length}`}</Caption>}
        >
          <BadgeGrid badges={earnedBadges} />
        </Section>
      )}
      {lockedBadges.length > 0 && (
        <Section title="Still to earn">
          <BadgeGrid badges={lockedBadges} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: SPACING.l,
    paddingHorizontal: SPACING.s,
  },
  cell: { width: '33.33%' },
});
