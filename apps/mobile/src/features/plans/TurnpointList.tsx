import { clampNumber, type OptimisedRoute, type Turnpoint } from '@flight-logger/core';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TurnpointRow } from './TurnpointRow';

interface Drag {
  index: number;
  startY: number;
  offsetY: number;
}

interface TurnpointListProps {
  turnpoints: Turnpoint[];
  route: OptimisedRoute;
  onSelect(index: number): void;
  onReorder(fromIndex: number, toIndex: number): void;
  /** A last row, below the turnpoints. */
  footer: ReactNode;
}

/** The planner's turnpoints. A tap selects one, and dragging its handle reorders it. */
export function TurnpointList(props: TurnpointListProps): ReactNode {
  const { turnpoints, route } = props;
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [rowHeightPt, setRowHeightPt] = useState(MIN_TOUCH_SIZE);
  const [drag, setDrag] = useState<Drag>();
  const previousCount = useRef(turnpoints.length);

  function getDropIndex({ index, offsetY }: Drag): number {
    const dropIndex = index + Math.round(offsetY / rowHeightPt);
    return clampNumber(dropIndex, 0, turnpoints.length - 1);
  }

  function createDragHandlers(index: number): ViewProps {
    return {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent }) => {
        setDrag({ index, startY: nativeEvent.pageY, offsetY: 0 });
        // On Android, true keeps the native scroll view from taking over the gesture.
        return true;
      },
      onResponderMove: ({ nativeEvent }) =>
        setDrag(drag && { ...drag, offsetY: nativeEvent.pageY - drag.startY }),
      onResponderTerminate: () => setDrag(undefined),
      onResponderRelease: () => {
        setDrag(undefined);
        if (drag && getDropIndex(drag) !== index) {
          props.onReorder(index, getDropIndex(drag));
        }
      },
    };
  }

  /** The dragged row follows the finger, and the rows that it has passed close the gap. */
  function getDragStyle(index: number): ViewStyle | undefined {
    if (!drag) {
      return undefined;
    }
    if (index === drag.index) {
      const transform = [{ translateY: drag.offsetY }];
      return { transform, zIndex: 1, backgroundColor: colors.accentSoft };
    }
    const dropIndex = getDropIndex(drag);
    const isPassed =
      index >= Math.min(drag.index, dropIndex) && index <= Math.max(drag.index, dropIndex);
    const translateY = isPassed ? Math.sign(drag.index - index) * rowHeightPt : 0;
    return { transform: [{ translateY }] };
  }

  function revealAddedTurnpoint(): void {
    if (turnpoints.length === previousCount.current + 1) {
      scrollRef.current?.scrollToEnd();
    }
    previousCount.current = turnpoints.length;
  }

  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={!drag}
      onContentSizeChange={revealAddedTurnpoint}
      style={styles.list}
    >
      <RowGroup>
        {turnpoints.map((turnpoint, index) => (
          <Row
            key={index}
            gap="none"
            style={getDragStyle(index)}
            onLayout={({ nativeEvent }) => setRowHeightPt(nativeEvent.layout.height)}
          >
            <Touchable
              accessibilityHint="Edits the turnpoint"
              onPress={() => props.onSelect(index)}
              style={styles.content}
            >
              <TurnpointRow
                turnpoint={turnpoint}
                index={index}
                legDistanceM={route.legDistancesM[index - 1]}
              />
            </Touchable>
            <View aria-hidden style={styles.handle} {...createDragHandlers(index)}>
              <GripVertical size={20} color={colors.textSecondary} />
            </View>
          </Row>
        ))}
        {props.footer}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderRadius: RADIUS.l },
  content: { flex: 1 },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
