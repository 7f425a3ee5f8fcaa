import { routes, type FollowLink } from '@flight-logger/contract';
import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAccount, useServices } from '../../RuntimeContext';
import { IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useLive } from '../live/useLive';
import { useSharing } from '../live/useSharing';
import { FollowLinkForm } from './FollowLinkForm';

function getLinkName({ label }: FollowLink): string {
  return label || 'Unnamed link';
}

export function FollowLinksScreen(): ReactNode {
  const { api } = useAccount();
  const { serverUrl, system } = useServices();
  const live = useLive();
  const { liveShare } = useSharing();
  const confirm = useConfirm();
  const query = useQuery({
    queryKey: ['followLinks'],
    queryFn: () => api.request(routes.listFollowLinks),
  });

  async function refreshLinks(): Promise<void> {
    await Promise.all([query.refetch(), live.refreshViews()]);
  }

  const share = useAction(({ path }: FollowLink) => system.shareText(serverUrl + path));
  const revoke = useAction(async ({ id }: FollowLink) => {
    const message = 'It stops working at once.';
    if (await confirm({ title: 'Revoke this link?', message, confirmLabel: 'Revoke' })) {
      await api.request(routes.revokeFollowLink, { params: { id } });
      await refreshLinks();
    }
  });

  return (
    <Screen onRefresh={refreshLinks}>
      <Text color="textSecondary">
        Anyone who has a link sees your live map in a browser, with no account. They get no SOS and
        no alerts.
      </Text>
      {liveShare === 'off' && (
        <Notice tone="warning" message="Live sharing is off, so your links show no position." />
      )}
      {query.data?.length ? (
        <RowGroup>
          {query.data.map((link) => (
            <ListRow
              key={link.id}
              title={getLinkName(link)}
              subtitle={`Until ${format(Date.parse(link.expiresAt), 'EEE d MMM, HH:mm')}`}
              trailing={
                <Row gap="xs">
                  <IconButton
                    icon={Share}
                    color="accent"
                    accessibilityLabel={`Share ${getLinkName(link)}`}
                    onPress={() => share.run(link)}
                  />
                  <IconButton
                    icon={Trash}
                    color="danger"
                    accessibilityLabel={`Revoke ${getLinkName(link)}`}
                    onPress={() => revoke.run(link)}
                  />
                </Row>
              }
            />
          ))}
        </RowGroup>
      ) : (
        <QueryState query={query} />
      )}
      <ErrorNotice error={revoke.error ?? share.error} />
      <Section title="New link">
        <FollowLinkForm onCreate={refreshLinks} />
      </Section>
    </Screen>
  );
}
