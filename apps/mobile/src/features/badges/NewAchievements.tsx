import { findNewAchievements } from '@flight-logger/core';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { useFormat } from '../profile/useFormat';
import { BEST_LABELS, METRICS } from '../stats/metrics';
import { BadgeIcon } from './BadgeIcon';
import { formatBadgeName } from './badgeName';

function renderRow(icon: LucideIcon, noun: string, names: string[], separator: string): ReactNode {
  return (
    names.length > 0 && (
      <ListRow
        leading={<BadgeIcon icon={icon} size={44} isEarned />}
        title={names.length === 1 ? `New ${noun}` : `${names.length} new ${noun}s`}
        subtitle={names.join(separator)}
      />
    )
  );
}

/**
 * Announces the badges and bests that a save or a whole import has brought, or renders nothing.
 * It is evaluated once, so mount it after the last of flightIds is saved.
 */
export function NewAchievements({ flightIds }: { flightIds: readonly string[] }): ReactNode {
  const { timeline } = useAccount().data.flights;
  const format = useFormat();
  const [{ badges, bests }] = useState(() =>
    findNewAchievements(timeline.getNewestFirst(), flightIds),
  );
  if (badges.length === 0 && bests.length === 0) {
    return null;
  }
  const badgeNames = badges.map((badge) => formatBadgeName(badge, format));
  const bestNames = bests.map(
    ({ category, value }) =>
      `${BEST_LABELS[category]} ${METRICS[category].formatValue(value, format)}`,
  );
  return (
    <Column aria-live="polite">
      <RowGroup>
        {renderRow(Award, 'badge', badgeNames, ' · ')}
        {renderRow(Trophy, 'personal best', bestNames, '\n')}
      </RowGroup>
    </Column>
  );
}
