import type { Plan, SharedRoute } from '@flight-logger/contract';
import type { TaskType } from '@flight-logger/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useFormat } from '../profile/useFormat';
import { formatPlanDate } from './planDates';

const ICON_BY_TASK_TYPE: Record<TaskType, LucideIcon> = {
  open: MoveUpRight,
  out_return: ArrowLeftRight,
  triangle: Triangle,
  goal: Flag,
};

interface TaskRowProps {
  item: Plan | SharedRoute;
  /** The parts of the subtitle. Empty ones are left out. */
  details: (string | null | undefined)[];
  onPress(): void;
}

export function TaskRow({ item, details, onPress }: TaskRowProps): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const Icon = ICON_BY_TASK_TYPE[item.type];
  return (
    <ListRow
      leading={
        <View style={[styles.icon, { backgroundColor: colors.accentSoft }]}>
          <Icon size={22} color={colors.accent} />
        </View>
      }
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      figures={<Text variant="label">{format.distance(item.optimisedDistanceM).text}</Text>}
      onPress={onPress}
    />
  );
}

interface PlanRowProps {
  plan: Plan;
  today: string;
  onSelect(planId: string): void;
}

export function PlanRow({ plan, today, onSelect }: PlanRowProps): ReactNode {
  const details = [
    plan.date && formatPlanDate(plan.date, today),
    plan.turnpoints[0].name,
    plan.published ? 'Published' : undefined,
  ];
  return <TaskRow item={plan} details={details} onPress={() => onSelect(plan.id)} />;
}

const styles = StyleSheet.create({
  icon: { padding: SPACING.m, borderRadius: RADIUS.s },
});
