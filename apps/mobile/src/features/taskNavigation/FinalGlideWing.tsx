import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { getEquipmentName, getWingPerformance } from '../equipment/equipment';
import { useFormat } from '../profile/useFormat';
import type { Recording } from '../recording/recording';
import { getFinalGlideWingId } from './finalGlide';

/** Shows which wing the arrival height assumes, and lets the pilot choose another. */
export function FinalGlideWing({ recording }: { recording: Recording }): ReactNode {
  const runtime = useRuntime();
  const { data } = useAccount();
  const { colors } = useTheme();
  const format = useFormat();
  const { preferences } = runtime.recorder;
  const selectedId = useStore(preferences, () => getFinalGlideWingId(runtime, recording));
  const wings = useEntities(data.equipment).filter(
    ({ kind, retired }) => kind === 'wing' && !retired,
  );
  const selectWing = useAction((wingId: string) =>
    preferences.setState({ selectedWing: { recordingId: recording.id, wingId } }),
  );
  const checkIcon = <Check aria-label="Selected" size={20} color={colors.accent} />;

  function describePerformance(wingId: string | null): string {
    const { trimSpeedKmh, sinkRateMps } = getWingPerformance(data, wingId);
    return `${format.vario(-sinkRateMps).text} at ${format.speed(trimSpeedKmh).text}`;
  }

  return (
    <Section title="Wing for the final glide">
      <RowGroup>
        {selectedId === null && (
          <ListRow title="Typical wing" subtitle={describePerformance(null)} trailing={checkIcon} />
        )}
        {wings.map((wing) => (
          <ListRow
            key={wing.id}
            title={getEquipmentName(wing)}
            subtitle={describePerformance(wing.id)}
            trailing={wing.id === selectedId && checkIcon}
            onPress={() => selectWing.run(wing.id)}
          />
        ))}
      </RowGroup>
      <ErrorNotice error={selectWing.error} />
    </Section>
  );
}
