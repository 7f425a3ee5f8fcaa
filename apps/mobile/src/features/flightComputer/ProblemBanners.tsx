import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import type { Action } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { INSTRUMENT_COLORS, SPACING, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../../ui/useAction';
import { ACCESS_PROBLEMS } from './accessProblems';
import type { FlightReadings } from './flightReadings';
import { InstrumentText } from './InstrumentText';

interface BannerProps {
  message: string;
  tone: Tone;
  action?: Action;
}

function Banner({ message, tone, action }: BannerProps): ReactNode {
  return (
    <Row style={[styles.banner, { backgroundColor: INSTRUMENT_COLORS[tone] }]}>
      <InstrumentText role="alert" aria-live="assertive" color="onFill" style={styles.message}>
        {message}
      </InstrumentText>
      {action && (
        <Touchable onPress={() => action.onPress()}>
          <InstrumentText color="onFill" style={styles.action}>
            {action.label}
          </InstrumentText>
        </Touchable>
      )}
    </Row>
  );
}

function LocationBanner({ readings }: { readings: FlightReadings }): ReactNode {
  const { location, services } = useRuntime();
  const access = useStore(location.store, (state) => state.access);
  const openSettings = useAction(() => services.system.openSettings());
  const requestAccess = useAction(() => location.requestAccess());
  if (access && access !== 'granted') {
    // A permission that was given for one time only can be requested again.
    const action =
      access === 'undetermined'
        ? { label: 'Allow', onPress: requestAccess.run }
        : { label: 'Settings', onPress: openSettings.run };
    const message = `${ACCESS_PROBLEMS[access].title}. Recording is paused.`;
    return <Banner tone="danger" message={message} action={action} />;
  }
  if (readings.position) {
    return null;
  }
  return readings.lastPoint ? (
    <Banner tone="danger" message="GPS lost. Recording continues when it returns." />
  ) : (
    <Banner tone="warning" message="Waiting for GPS…" />
  );
}

/** Says what keeps fixes from reaching the file. Each banner goes away with its cause. */
export function ProblemBanners({ readings }: { readings: FlightReadings }): ReactNode {
  return (
    <>
      <LocationBanner readings={readings} />
      {readings.hasWriteError && (
        <Banner
          tone="danger"
          message="Storage is full. Free some space, and do not close the app."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.m },
  message: { flex: 1, paddingVertical: SPACING.s },
  action: { textDecorationLine: 'underline' },
});
