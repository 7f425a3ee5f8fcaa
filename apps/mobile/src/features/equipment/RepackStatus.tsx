import type { Equipment } from '@flight-logger/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/dates';
import { ErrorNotice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useToday } from '../../ui/useToday';
import { getNextRepackDate, isRepackOverdue } from './repack';

function RepackTag({ reserve, today }: { reserve: Equipment; today: string }): ReactNode {
  if (reserve.repackDueAt === null) {
    return <Tag label="No repack date" tone="warning" />;
  }
  const dueDate = formatDate(reserve.repackDueAt, 'date');
  return isRepackOverdue(reserve, today) ? (
    <Tag label={`Repack overdue since ${dueDate}`} tone="danger" />
  ) : (
    <Tag label={`Repack due ${dueDate}`} />
  );
}

/** A reserve's due date. "Repacked today" takes one tap, so it can be undone. */
export function RepackStatus({ reserve }: { reserve: Equipment }): ReactNode {
  const { equipment } = useAccount().data;
  const today = useToday();
  const [previous, setPrevious] = useState<Pick<Equipment, 'repackDueAt'>>();
  const repackDueAt = getNextRepackDate(today, reserve.repackIntervalMonths);
  const canUndo = previous !== undefined && reserve.repackDueAt === repackDueAt;
  const toggleRepack = useAction(() => {
    equipment.update(reserve.id, canUndo ? previous : { repackDueAt });
    setPrevious(canUndo ? undefined : { repackDueAt: reserve.repackDueAt });
  });
  return (
    <Column style={styles.status}>
      <Row>
        <RepackTag reserve={reserve} today={today} />
      </Row>
      <ErrorNotice error={toggleRepack.error} />
      <Button
        label={canUndo ? 'Undo repack' : 'Repacked today'}
        variant="secondary"
        onPress={toggleRepack.run}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.l },
});
