import type { SharedRoute } from '@flight-logger/contract';
import { createTask, optimiseTask } from '@flight-logger/core';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, type ReactNode } from 'react';

import { HeaderTitle } from '../../navigation/HeaderTitle';
import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { useAction } from '../../ui/useAction';
import { useSharedRoute } from './queries';
import { TaskOverview } from './TaskOverview';
import { getAuthorLabel, LABEL_BY_TASK_TYPE } from './labels';

function RouteDetail({ sharedRoute }: { sharedRoute: SharedRoute }): ReactNode {
  const { name, type } = sharedRoute;
  const { plans } = useAccount().data;
  const navigation = useNavigation();
  const task = useMemo(() => createTask(sharedRoute), [sharedRoute]);
  const route = useMemo(() => optimiseTask(task), [task]);
  const subtitle = `${LABEL_BY_TASK_TYPE[type]} · ${getAuthorLabel(sharedRoute)}`;

  const copyRoute = useAction(() => {
    const planId = plans.createPlan({ name, date: null, published: false }, task);
    navigation.dispatch(StackActions.replace('PlanDetail', { planId, isJustSaved: true }));
  });

  return (
    <>
      <ScreenHeader headerTitle={() => <HeaderTitle title={name} subtitle={subtitle} />} />
      <TaskOverview
        task={task}
        route={route}
        footer={
          <>
            <ErrorNotice error={copyRoute.error} />
            <Button label="Copy as a plan" icon={Copy} onPress={copyRoute.run} />
          </>
        }
      />
    </>
  );
}

export function RouteDetailScreen({ route }: StaticScreenProps<{ routeId: string }>): ReactNode {
  const query = useSharedRoute(route.params.routeId);
  return query.isSuccess ? <RouteDetail sharedRoute={query.data} /> : <QueryState query={query} />;
}
