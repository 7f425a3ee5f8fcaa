import { routes, type Competition } from '@flight-logger/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { refreshCompetitions } from './queries';

export function JoinButton({ competition }: { competition: Competition }): ReactNode {
  const account = useAccount();
  const join = useAction(async () => {
    await account.api.request(routes.joinCompetition, { params: { id: competition.id } });
    await refreshCompetitions(account);
  });
  return (
    <Column gap="s">
      <ErrorNotice error={join.error} />
      <Button label="Join" isPending={join.isPending} onPress={join.run} />
      <Caption>
        Private flights do not score. Your public and friends-only flights on these dates do, and
        everyone sees your total.
      </Caption>
    </Column>
  );
}

export function LeaveButton({ competition }: { competition: Competition }): ReactNode {
  const account = useAccount();
  const confirm = useConfirm();
  const leave = useAction(async () => {
    const message =
      'You disappear from the leaderboard. If you join again, your flights count again.';
    if (await confirm({ title: `Leave ${competition.name}?`, message, confirmLabel: 'Leave' })) {
      await account.api.request(routes.leaveCompetition, { params: { id: competition.id } });
      await refreshCompetitions(account);
    }
  });
  return (
    <>
      <ErrorNotice error={leave.error} />
      <Button
        label={`Leave ${competition.kind}`}
        icon={LogOut}
        variant="plain"
        isPending={leave.isPending}
        onPress={leave.run}
      />
    </>
  );
}
