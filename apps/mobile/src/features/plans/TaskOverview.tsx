import { getCourseTurnpoints, type OptimisedRoute, type Task } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { useToday } from '../../ui/useToday';
import { useFormat } from '../profile/useFormat';
import { getRaceDetails } from './raceDetails';
import { TaskMap } from './TaskMap';
import { TaskPanel } from './TaskPanel';
import { getTaskBounds } from './taskSource';
import { TurnpointRow } from './TurnpointRow';

interface TaskOverviewProps {
  task: Task;
  route: OptimisedRoute;
  /** The day whose UTC offset applies to the race times. The default is today. */
  date?: string | null;
  /** Scrolls above the turnpoints. */
  header?: ReactNode;
  /** Scrolls below the turnpoints. */
  children?: ReactNode;
  /** Stays at the bottom of the screen. */
  footer: ReactNode;
}

/** The body of a plan's or a route's screen. */
export function TaskOverview({
  task,
  route,
  date,
  header,
  children,
  footer,
}: TaskOverviewProps): ReactNode {
  const today = useToday();
  const { units } = useFormat();
  return (
    <>
      <TaskMap task={task} route={route} camera={{ bounds: getTaskBounds(task) }} />
      <TaskPanel>
        <ScrollView>
          <Column>
            {header}
            <RowGroup>
              {getCourseTurnpoints(task).map((turnpoint, index) => (
                <TurnpointRow
                  key={index}
                  turnpoint={turnpoint}
                  index={index % task.turnpoints.length}
                  legDistanceM={route.legDistancesM[index - 1]}
                />
              ))}
            </RowGroup>
            {task.race && (
              <Section title="Race" trailing={<Caption>local time</Caption>}>
                <RowGroup>
                  {getRaceDetails(task, date ?? today, units).map((detail) => (
                    <ListRow key={detail.title} {...detail} />
                  ))}
                </RowGroup>
              </Section>
            )}
            {children}
          </Column>
        </ScrollView>
        {footer}
      </TaskPanel>
    </>
  );
}
