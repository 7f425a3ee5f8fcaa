import type { ReactNode } from 'react';

import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';

export function PublishSwitch(props: { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  return (
    <RowGroup>
      <SwitchRow
        title="Publish as a route"
        subtitle="Every pilot can see the turnpoints and your name, but not the date."
        {...props}
      />
    </RowGroup>
  );
}
