import { routes, type Pilot } from '@flight-logger/contract';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { RowGroup } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { applyFriendshipChange } from './queries';

/** Shows only what the server has confirmed, because an SOS depends on it. */
export function RetrieveSwitch({ friend }: { friend: Pilot }): ReactNode {
  const account = useAccount();
  const setRetrieve = useAction((isRetrieve: boolean) => {
    const options = { params: { id: friend.id }, body: { isRetrieve } };
    return applyFriendshipChange(account, account.api.request(routes.setRetrieve, options));
  });
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Retrieve member"
          subtitle="Gets your SOS, and follows you live when you share with retrieve only."
          isOn={friend.isRetrieve}
          onChange={setRetrieve.run}
        />
        {friend.isCallerRetrieve && (
          <ListRow
            title="You are their retrieve member"
            subtitle="You get their SOS and their safety alerts."
          />
        )}
      </RowGroup>
      <ErrorNotice error={setRetrieve.error} />
    </>
  );
}
