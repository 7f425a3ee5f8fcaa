import { createTask, type Task } from '@flight-logger/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAccount } from '../../RuntimeContext';
import { getChangedFields } from '../../sync/getChangedFields';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useToday } from '../../ui/useToday';
import { usePilotNavigation } from '../taskNavigation/hooks';
import { getTaskFields, type PlanDetails } from './planCollection';
import { usePlanDetailsForm } from './SavePlanSheet';
import { EMPTY_TASK, isCompetitionTask } from './taskEdits';
import { useTaskHistory, type TaskHistory } from './useTaskHistory';

export type PlanDraftSource = {
  /** The plan to edit. Without it, saving creates a plan. */
  planId?: string;
  /** The task and the name that a new plan starts with. */
  task?: Task;
  name?: string;
};

interface PlanDraft {
  history: TaskHistory;
  form: UseFormReturn<PlanDetails>;
  /** Stores the plan and leaves the planner for the plan's own screen. */
  savePlan(details: PlanDetails): void;
}

export function usePlanDraft(source: PlanDraftSource = {}): PlanDraft {
  const { planId } = source;
  const { plans } = useAccount().data;
  const navigation = useNavigation();
  const pilotNavigation = usePilotNavigation();
  const today = useToday();
  const [initialPlan] = useState(() => (planId ? plans.get(planId) : undefined));
  const { name = source.name ?? '', date = today, published = false } = initialPlan ?? {};
  const initialDetails = { name, date, published };

  const history = useTaskHistory(
    initialPlan ? createTask(initialPlan) : (source.task ?? EMPTY_TASK),
  );
  const form = usePlanDetailsForm(initialDetails);
  const { isDirty } = form.formState;
  const disableDiscardGuard = useDiscardGuard(history.canUndo || isDirty);

  function createPlan(details: PlanDetails): string {
    const newPlanId = plans.createPlan(details, history.task);
    // Otherwise Record would guide along yesterday's task, which is still loaded.
    if (isCompetitionTask(history.task) && details.date === today) {
      pilotNavigation.loadPlan(newPlanId);
    }
    return newPlanId;
  }

  function storePlan(details: PlanDetails): string {
    // If another device has deleted the plan meanwhile, the pilot's work becomes a new plan.
    if (!planId || !plans.get(planId)) {
      return createPlan(details);
    }
    const taskChanges = history.canUndo ? getTaskFields(history.task) : {};
    plans.update(planId, { ...getChangedFields(initialDetails, details), ...taskChanges });
    return planId;
  }

  function savePlan(details: PlanDetails): void {
    const params = { planId: storePlan(details), isJustSaved: true };
    disableDiscardGuard();
    navigation.dispatch(
      planId
        ? StackActions.popTo('PlanDetail', params)
        : StackActions.replace('PlanDetail', params),
    );
  }

  return { history, form, savePlan };
}
