import { isSampleStale } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useRuntime } from '../../RuntimeContext';
import { Row } from '../../ui/Stack';
import { INSTRUMENT_COLORS, SPACING, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SharingButton } from '../live/SharingButton';
import { useFormat } from '../profile/useFormat';
import type { FlightReadings } from './flightReadings';
import { InstrumentText } from './InstrumentText';
import { useBattery } from './useBattery';

const LOW_BATTERY_LEVEL = 0.2;
const MIN_WIDTH_FOR_STATUS_TEXT_PT = 375;
const LABEL_BY_FLIGHT_STATUS = { ground: 'Recording', flying: 'Flying', landed: 'Landed' };

interface StatusItemProps {
  label: string;
  text: string;
  icon: LucideIcon;
  iconColor?: ColorName;
  isTextHidden?: boolean;
}

function StatusItem({
  label,
  text,
  icon: Icon,
  iconColor = 'text',
  isTextHidden,
}: StatusItemProps): ReactNode {
  return (
    <Row gap="xs" accessible aria-label={`${label}: ${text}`}>
      <Icon size={18} color={INSTRUMENT_COLORS[iconColor]} />
      {!isTextHidden && <InstrumentText style={styles.text}>{text}</InstrumentText>}
    </Row>
  );
}

interface StatusRowProps {
  readings: FlightReadings;
  isLocked: boolean;
}

export function StatusRow({ readings, isLocked }: StatusRowProps): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const { level } = useBattery();
  const { signal } = useRuntime().location.store.getState();
  const hasSignal = signal && !isSampleStale(signal.timeMs, readings.nowMs);
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        aria-label="Leave and keep recording"
        disabled={isLocked}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      >
        <ChevronLeft size={26} color={INSTRUMENT_COLORS.text} />
      </Touchable>
      <StatusItem
        label="Status"
        text={LABEL_BY_FLIGHT_STATUS[readings.flight.status]}
        icon={CircleDot}
        iconColor="danger"
        isTextHidden={width < MIN_WIDTH_FOR_STATUS_TEXT_PT}
      />
      <SharingButton />
      <StatusItem
        label="GPS accuracy"
        text={format.altitude(hasSignal ? signal.accuracyM : undefined).text}
        icon={Satellite}
        iconColor={readings.position ? 'text' : 'danger'}
      />
      {level !== undefined && (
        <StatusItem
          label="Battery"
          text={`${Math.round(level * 100)}%`}
          icon={level <= LOW_BATTERY_LEVEL ? BatteryLow : BatteryMedium}
          iconColor={level <= LOW_BATTERY_LEVEL ? 'danger' : 'text'}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingRight: SPACING.m },
  backButton: { alignItems: 'center' },
  text: { fontSize: 14 },
});
