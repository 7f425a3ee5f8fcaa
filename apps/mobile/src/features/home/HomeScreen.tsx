import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { Screen, TabScreen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { ImportButton } from '../import/ImportButton';
import { FlyingNow } from '../live/FlyingNow';
import { NextPlan } from '../plans/NextPlan';
import { PlanButton } from '../plans/PlanButton';
import { useIncomingFile } from '../import/useIncomingFile';
import { RecordButton } from '../recording/RecordButton';
import { UnsavedRecordings } from '../recording/UnsavedRecordings';
import { HomeAlerts } from '../safety/HomeAlerts';
import { SosButton } from '../safety/SosButton';
import { SyncNotice } from '../sync/SyncNotice';
import { LastFlights } from './LastFlights';
import { ProfilePrompt } from './ProfilePrompt';

export function HomeScreen(): ReactNode {
  const account = useAccount();
  useIncomingFile();
  return (
    <TabScreen title="Home" actions={<SosButton />}>
      <Screen onRefresh={() => account.sync.task.run()}>
        <HomeAlerts />
        <SyncNotice />
        <UnsavedRecordings />
        <RecordButton />
        <Row>
          <ImportButton />
          <PlanButton />
        </Row>
        <FlyingNow />
        <ProfilePrompt />
        <NextPlan />
        <LastFlights />
      </Screen>
    </TabScreen>
  );
}
