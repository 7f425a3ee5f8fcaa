import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { useAction } from '../../ui/useAction';
import { ImportButton } from '../import/ImportButton';
import { ACCESS_PROBLEMS, type AccessProblem } from './accessProblems';

export function LocationExplanation({ access }: { access: AccessProblem }): ReactNode {
  const { system } = useServices();
  const openSettings = useAction(() => system.openSettings());
  const { title, remedy } = ACCESS_PROBLEMS[access];
  return (
    <>
      <EmptyState
        icon={MapPinOff}
        title={title}
        message={`Recording needs your position to draw your track and measure speed and altitude. ${remedy} You can also import a flight from another instrument.`}
      />
      <ErrorNotice error={openSettings.error} />
      <Row>
        <Button label="Settings" icon={Settings} isFlexible onPress={openSettings.run} />
        <ImportButton />
      </Row>
    </>
  );
}
