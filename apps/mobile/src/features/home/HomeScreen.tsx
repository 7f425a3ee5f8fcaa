import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { Screen, TabScreen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { ImportButton } from '../import/ImportButton';
import { NextPlan } from '../plans/NextPlan';
import { PlanButton } from '../plans/PlanButton';
import { useIncomingFile } from '../import/useIncomingFile';
import { RecordButton } from '../recording/RecordButton';
import { UnsavedRecordings } from '../recording/UnsavedRecordings';
import { SyncNotice } from '../sync/SyncNotice';
import { LastFlights } from './LastFlights';
import { ProfilePrompt } from './ProfilePrompt';

export function HomeScreen(): ReactNode {
  const account = useAccount();
  useIncomingFile();
  return (
    <TabScreen title="Home">
      <Screen onRefresh={() => account.sync.task.run()}>
        <SyncNotice />
        <UnsavedRecordings />
        <RecordButton />
        <Row>
          <ImportButton />
          <PlanButton />
        </Row>
        <ProfilePrompt />
        <NextPlan />
        <LastFlights />
      </Screen>
    </TabScreen>
  );
}
