import type { Competition, LeaderboardRow } from '@flight-logger/contract';
import { formatNumber } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../RuntimeContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatPilotName } from '../pilots/labels';
import { useFormat } from '../profile/useFormat';
import { formatScore } from './labels';

interface EntryRowProps {
  competition: Competition;
  entry: LeaderboardRow;
  subtitle?: string;
}

export function EntryRow({ competition, entry, subtitle }: EntryRowProps): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { pilotId, pilotName, rank, score } = entry;
  const isOwn = pilotId === useAccount().pilotId;
  return (
    <ListRow
      leading={
        <Text variant="heading" color={isOwn ? 'accent' : 'textSecondary'} style={styles.rank}>
          {formatNumber(rank)}
        </Text>
      }
      title={formatPilotName(pilotName)}
      subtitle={subtitle}
      value={formatScore(score, competition.scoring, format)}
      onPress={() => navigate('CompetitionEntry', { competitionId: competition.id, pilotId })}
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: SPACING.xl, textAlign: 'center' },
});
