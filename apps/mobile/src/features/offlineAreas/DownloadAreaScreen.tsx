import type { LatLon } from '@flight-logger/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount, useRuntime } from '../../RuntimeContext';
import type { MapBounds, MapSource } from '../../services/mapView';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption, Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { BaseMap } from '../maps/BaseMap';
import { createFeatureCollection, createPolygonFeature, getBounds } from '../maps/geometry';
import { useFormat } from '../profile/useFormat';
import { getAreaOutline } from './areaOutline';
import { estimateAreaBytes, formatMegabytes, isAreaTooLarge } from './areaSize';

const MARGINS_M = [10_000, 25_000, 50_000, 100_000];
const DEFAULT_MARGIN_M = 25_000;

/** A takeoff, or a plan with the positions of its route. */
export type AreaSubject = {
  name: string;
  positions: readonly LatLon[];
};

function createOutlineSource(bounds: MapBounds, color: string): MapSource {
  return {
    id: 'area',
    data: createFeatureCollection([createPolygonFeature(getAreaOutline(bounds))]),
    layers: [{ id: 'area-outline', type: 'line', paint: { 'line-color': color, 'line-width': 3 } }],
  };
}

export function DownloadAreaScreen({ route }: StaticScreenProps<AreaSubject>): ReactNode {
  const { name, positions } = route.params;
  const navigation = useNavigation();
  const { offlineAreas } = useRuntime();
  const account = useAccount();
  const format = useFormat();
  const { colors } = useTheme();
  const [marginM, setMarginM] = useState(DEFAULT_MARGIN_M);
  const bounds = useMemo(() => getBounds(positions, marginM), [positions, marginM]);
  const source = useMemo(() => createOutlineSource(bounds, colors.accent), [bounds, colors]);
  const isTooLarge = isAreaTooLarge(bounds);
  const download = useAction(() => {
    void offlineAreas.addArea(account, name, bounds);
    navigation.goBack();
  });
  return (
    <Screen>
      <Text variant="heading">Around {name}</Text>
      <BaseMap
        accessibilityLabel="Map of the area"
        style={styles.map}
        isInteractive={false}
        camera={{ bounds }}
        sources={[source]}
      />
      <Field label="Distance on every side">
        <SegmentedControl
          label="Distance on every side"
          options={MARGINS_M.map((value) => ({ value, label: format.distance(value).text }))}
          value={marginM}
          onChange={setMarginM}
        />
      </Field>
      {isTooLarge ? (
        <Notice
          tone="warning"
          message="This area is too large. Choose a shorter distance, or download areas around takeoffs along the way."
        />
      ) : (
        <Text variant="heading">About {formatMegabytes(estimateAreaBytes(bounds))}</Text>
      )}
      <Caption>
        Map, ground altitude, airspace and takeoffs. Keep the app open until it is done.
      </Caption>
      <ErrorNotice error={download.error} />
      <Button label="Download" icon={Download} isDisabled={isTooLarge} onPress={download.run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: RADIUS.l },
});
