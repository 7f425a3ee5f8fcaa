import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { Screen, TabScreen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { ImportButton } from '../import/ImportButton';
import { SyncNotice } from '../sync/SyncNotice';
import { LastFlights } from './LastFlights';
import { ProfilePrompt } from './ProfilePrompt';

export function HomeScreen(): ReactNode {
  const account = useAccount();
  return (
    <TabScreen title="Home">
      <Screen onRefresh={() => account.sync.task.run()}>
        <SyncNotice />
        <Row>
          <ImportButton />
        </Row>
        <ProfilePrompt />
        <LastFlights />
      </Screen>
    </TabScreen>
  );
}
