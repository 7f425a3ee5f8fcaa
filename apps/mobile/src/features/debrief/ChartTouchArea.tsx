import { interpolateNumber } from '@flight-logger/core';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { findFixIndex } from '../replay/playback';
import { getTrackTimeRange } from './chartData';
import { PLOT_INSETS_PT } from './chartOption';

// Below the 8 pt at which Android's scroll view takes a touch, so that a drag is recognised first.
const DRAG_THRESHOLD_PT = 6;

export interface ChartTouchHandlers {
  /** originIndex is the fix under the point where the touch began. */
  onSelectFix(fixIndex: number, originIndex: number): void;
  /** An enclosing scroll view must not scroll during a drag, or it would take the touch over. */
  onDragChange?(isDragging: boolean): void;
}

interface Gesture {
  kind: 'tap' | 'drag' | 'scroll';
  pageX: number;
  pageY: number;
  locationX: number;
}

/** Covers a chart and reports taps and horizontal drags. A vertical swipe is left to scroll. */
export function ChartTouchArea(props: ChartTouchHandlers & { timesMs: number[] }): ReactNode {
  const { timesMs, onSelectFix, onDragChange } = props;
  const widthPt = useRef(0);
  const gesture = useRef<Gesture>({ kind: 'tap', pageX: 0, pageY: 0, locationX: 0 });

  function getFixIndex(locationX: number): number {
    const { left, right } = PLOT_INSETS_PT;
    const { startMs, endMs } = getTrackTimeRange(timesMs);
    const fraction = (locationX - left) / (widthPt.current - left - right);
    return findFixIndex(timesMs, interpolateNumber(startMs, endMs, fraction));
  }

  // On Android, locationX is relative to whichever view is under the finger, so a move uses pageX.
  function selectFix({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, locationX } = gesture.current;
    onSelectFix(getFixIndex(locationX + nativeEvent.pageX - pageX), getFixIndex(locationX));
  }

  function handleGrant({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void {
    gesture.current = { kind: 'tap', pageX, pageY, locationX };
  }

  function handleMove(event: GestureResponderEvent): void {
    const horizontalPt = Math.abs(event.nativeEvent.pageX - gesture.current.pageX);
    const verticalPt = Math.abs(event.nativeEvent.pageY - gesture.current.pageY);
    if (gesture.current.kind === 'tap' && Math.max(horizontalPt, verticalPt) >= DRAG_THRESHOLD_PT) {
      gesture.current.kind = horizontalPt > verticalPt ? 'drag' : 'scroll';
      onDragChange?.(gesture.current.kind === 'drag');
    }
    if (gesture.current.kind === 'drag') {
      selectFix(event);
    }
  }

  function handleRelease(event: GestureResponderEvent): void {
    if (gesture.current.kind === 'tap') {
      selectFix(event);
    }
    onDragChange?.(false);
  }

  return (
    <View
      testID="chart-touch-area"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => {
        widthPt.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminationRequest={() => gesture.current.kind !== 'drag'}
      onResponderTerminate={() => onDragChange?.(false)}
    />
  );
}
