import type { ReactNode } from 'react';

import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { AirspaceDetails, type AirspaceItem } from './AirspaceDetails';
import { COVERAGE_PROBLEMS, formatDataCaveat } from './labels';
import type { LoadedRegion } from './useAirspaceRegion';

interface AirspaceSheetProps extends LoadedRegion {
  title: string;
  summary?: string;
  introduction?: string;
  items: AirspaceItem[];
  /** Shown below the list. */
  children?: ReactNode;
  onClose(): void;
}

/** A list of airspaces, with the date of the data and what it leaves out. */
export function AirspaceSheet(props: AirspaceSheetProps): ReactNode {
  const { region, summary, introduction } = props;
  const problem = COVERAGE_PROBLEMS[props.coverage];
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <List
        items={props.items}
        getKey={({ airspace }) => airspace.id}
        renderRow={(item) => <AirspaceDetails {...item} region={region} />}
        header={
          <>
            {problem !== undefined && <Notice tone="warning" message={problem} />}
            {summary !== undefined && summary !== problem && <Text variant="label">{summary}</Text>}
            {introduction !== undefined && <Text>{introduction}</Text>}
            <Caption>{formatDataCaveat(region.sources)}</Caption>
          </>
        }
        empty={<Column />}
        footer={<Column>{props.children}</Column>}
      />
    </Sheet>
  );
}
