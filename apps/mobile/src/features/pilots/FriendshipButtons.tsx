import { routes, type Pilot } from '@flight-logger/contract';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { formatPilotName } from './labels';
import { applyFriendshipChange } from './queries';

interface FriendshipAction {
  label: string;
  route: typeof routes.requestFriendship;
  variant: 'primary' | 'secondary' | 'danger';
  /** Shown in a confirmation dialog. */
  warning?: string;
}

const ACTIONS = {
  request: { label: 'Add friend', route: routes.requestFriendship, variant: 'primary' },
  accept: { label: 'Accept', route: routes.acceptFriendship, variant: 'primary' },
  decline: { label: 'Decline', route: routes.deleteFriendship, variant: 'secondary' },
  cancel: { label: 'Cancel request', route: routes.deleteFriendship, variant: 'secondary' },
  unblock: { label: 'Unblock', route: routes.unblockPilot, variant: 'secondary' },
  unfriend: {
    label: 'Unfriend',
    route: routes.deleteFriendship,
    variant: 'secondary',
    warning: "You stop seeing each other's live position, SOS and friends-only flights.",
  },
  block: {
    label: 'Block',
    route: routes.blockPilot,
    variant: 'danger',
    warning:
      'Any friendship ends, and you no longer see each other anywhere in the app. They are not told.',
  },
} satisfies Record<string, FriendshipAction>;

export type FriendshipActionName = keyof typeof ACTIONS;

interface FriendshipButtonsProps {
  pilot: Pilot;
  actionNames: FriendshipActionName[];
}

export function FriendshipButtons({ pilot, actionNames }: FriendshipButtonsProps): ReactNode {
  const account = useAccount();
  const confirm = useConfirm();
  const pilotName = formatPilotName(pilot.displayName);
  const change = useAction(async ({ label, route, warning }: FriendshipAction) => {
    const confirmation = { title: `${label} ${pilotName}?`, message: warning, confirmLabel: label };
    if (!warning || (await confirm(confirmation))) {
      await applyFriendshipChange(
        account,
        account.api.request(route, { params: { id: pilot.id } }),
      );
    }
  });
  const actions = actionNames.map((name) => ACTIONS[name]);
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <ErrorNotice error={change.error} />
      <Row gap="s">
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            accessibilityLabel={`${action.label}: ${pilotName}`}
            variant={action.variant}
            isFlexible={action.variant !== 'danger'}
            isDisabled={change.isPending}
            onPress={() => change.run(action)}
          />
        ))}
      </Row>
    </>
  );
}
