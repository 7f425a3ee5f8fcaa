import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/Section';
import { useToday } from '../../ui/useToday';
import { getPlanGroup } from './planDates';
import { useSortedPlans } from './queries';
import { PlanRow } from './TaskRow';

interface PlanListProps {
  header?: ReactNode;
  onSelect(planId: string): void;
}

export function PlanList({ header, onSelect }: PlanListProps): ReactNode {
  const { sync } = useAccount();
  const today = useToday();
  const plans = useSortedPlans(today);
  return (
    <List
      items={plans}
      getKey={(plan) => plan.id}
      getGroupKey={(plan) => getPlanGroup(plan, today)}
      renderGroupHeader={(group) => <SectionHeader title={group} />}
      renderRow={(plan) => <PlanRow plan={plan} today={today} onSelect={onSelect} />}
      header={header}
      empty={
        <EmptyState
          icon={Route}
          title="No plans yet"
          message="Draw a task in the planner, scan one at a briefing, or copy a route."
        />
      }
      onRefresh={() => sync.task.run()}
    />
  );
}
