import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useToday } from '../../ui/useToday';
import { getPlanGroup } from './planDates';
import { useSortedPlans } from './queries';
import { PlanRow } from './TaskRow';

/** The section of Home that shows the earliest plan dated today or later. */
export function NextPlan(): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const nextPlan = useSortedPlans(today).find((plan) => getPlanGroup(plan, today) === 'Upcoming');
  if (!nextPlan) {
    return null;
  }
  return (
    <Section title="Next plan">
      <RowGroup>
        <PlanRow
          plan={nextPlan}
          today={today}
          onSelect={(planId) => navigate('PlanDetail', { planId })}
        />
      </RowGroup>
    </Section>
  );
}
