import { REQUIRED_CONFIRMATION_COUNT, routes, type Site } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/formatCount';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Caption, Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { refreshSites } from './queries';

interface PendingSiteCardProps {
  site: Site;
  canConfirm: boolean;
}

export function PendingSiteCard({ site, canConfirm }: PendingSiteCardProps): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const params = { id: site.id };
  const confirmSite = useAction(async () => {
    await account.api.request(routes.confirmSite, { params });
    await refreshSites(account, site);
  });
  const deleteSite = useAction(async () => {
    if (await confirm({ title: `Delete ${site.name}?`, confirmLabel: 'Delete takeoff' })) {
      await account.api.request(routes.deleteSite, { params });
      navigation.goBack();
      await refreshSites(account, site);
    }
  });
  const missingCount = REQUIRED_CONFIRMATION_COUNT - site.confirmations;

  return (
    <Card>
      <Row>
        <Tag label="Pending" tone="warning" />
      </Row>
      <Text>Waiting for {formatCount(missingCount, 'more pilot')} to confirm this takeoff.</Text>
      {canConfirm && (
        <>
          <Caption>Confirm it only if you know the place and these details are right.</Caption>
          <Button
            label="Confirm takeoff"
            isPending={confirmSite.isPending}
            onPress={confirmSite.run}
          />
        </>
      )}
      {site.isOwn && (
        <Row>
          {site.confirmations === 0 && (
            <Button
              label="Edit"
              variant="secondary"
              isFlexible
              onPress={() => navigation.navigate('EditSite', { site })}
            />
          )}
          <Button label="Delete" variant="danger" isFlexible onPress={deleteSite.run} />
        </Row>
      )}
      <ErrorNotice error={confirmSite.error ?? deleteSite.error} />
    </Card>
  );
}
