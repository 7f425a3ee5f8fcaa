import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../apps/mobile/src/services/mapView';

/**
 * Draws only the markers. A test finds it by its accessibility label, reads props.sources,
 * props.markers and props.camera, and fires 'press', 'regionChange', 'gestureStart' or 'loadError'.
 */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { mapStyle, onStyleLoad } = props;
  useEffect(() => onStyleLoad?.(), [mapStyle, onStyleLoad]);
  return (
    <View {...props}>
      {props.markers?.map(({ id, element, onPress }) => (
        <Pressable key={id} accessible={false} onPress={onPress}>
          {element}
        </Pressable>
      ))}
    </View>
  );
}
