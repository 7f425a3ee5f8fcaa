import type { Plan } from '@flight-logger/contract';
import { createTask, optimiseTask } from '@flight-logger/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';

import { HeaderTitle } from '../../navigation/HeaderTitle';
import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount } from '../../RuntimeContext';
import { useEntity } from '../../sync/hooks';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useToday } from '../../ui/useToday';
import { AreaOffer } from '../offlineAreas/AreaOffer';
import { LoadPlanButtons } from '../taskNavigation/LoadPlanButtons';
import { formatPlanDate } from './planDates';
import { PublishSwitch } from './PublishSwitch';
import { ShareTaskSheet } from './ShareTaskSheet';
import { TaskOverview } from './TaskOverview';
import { LABEL_BY_TASK_TYPE } from './labels';

type PlanDetailParams = {
  planId: string;
  /** Set directly after a save, to offer the offline area first. */
  isJustSaved?: boolean;
};

function PlanDetail({ plan, isJustSaved }: { plan: Plan; isJustSaved?: boolean }): ReactNode {
  const { plans } = useAccount().data;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const task = useMemo(() => createTask(plan), [plan]);
  const route = useMemo(() => optimiseTask(task), [task]);
  const [isSharing, setIsSharing] = useState(false);
  const dateLabel = plan.date ? formatPlanDate(plan.date, today) : 'No date';
  const areaOffer = <AreaOffer name={plan.name} positions={route.touchPoints} />;

  const setPublished = useAction((published: boolean) => plans.update(plan.id, { published }));
  const deletePlan = useAction(async () => {
    const message = plan.published ? 'Its published route is removed too.' : undefined;
    if (await confirm({ title: 'Delete this plan?', message, confirmLabel: 'Delete' })) {
      plans.delete(plan.id);
      navigation.goBack();
    }
  });

  return (
    <>
      <ScreenHeader
        headerTitle={() => (
          <HeaderTitle
            title={plan.name}
            subtitle={`${dateLabel} · ${LABEL_BY_TASK_TYPE[plan.type]}`}
          />
        )}
        headerRight={() => (
          <Row gap="none">
            <IconButton
              icon={Share}
              accessibilityLabel="Share task"
              onPress={() => setIsSharing(true)}
            />
            <IconButton
              icon={Pencil}
              accessibilityLabel="Edit plan"
              onPress={() => navigation.navigate('Planner', { planId: plan.id })}
            />
          </Row>
        )}
      />
      <TaskOverview
        task={task}
        route={route}
        date={plan.date}
        header={isJustSaved && areaOffer}
        footer={<LoadPlanButtons planId={plan.id} />}
      >
        {!isJustSaved && areaOffer}
        <PublishSwitch isOn={plan.published} onChange={setPublished.run} />
        <ErrorNotice error={setPublished.error ?? deletePlan.error} />
        <Button label="Delete plan" variant="danger" onPress={deletePlan.run} />
      </TaskOverview>
      {isSharing && (
        <ShareTaskSheet name={plan.name} task={task} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}

export function PlanDetailScreen({ route }: StaticScreenProps<PlanDetailParams>): ReactNode {
  const plan = useEntity(useAccount().data.plans, route.params.planId);
  if (!plan) {
    return (
      <>
        <ScreenHeader headerTitle={undefined} headerRight={undefined} />
        <EmptyState icon={Route} title="Plan deleted" message="Go back to see your other plans." />
      </>
    );
  }
  return <PlanDetail plan={plan} isJustSaved={route.params.isJustSaved} />;
}
