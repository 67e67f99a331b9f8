import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { NativeViewGestureHandlerProps } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';
import { useDependencies } from '@/context/DependenciesContext';
import type { RouteLeg } from '@/core/dependencies/routingService';
import { MAX_STOP_COUNT } from '@/core/plans/plan';
import { countStops, type LocatedStop, type PlanDetail } from '@/core/plans/planDetail';

import { CardSegment } from './CardSegment';
import { StopRow } from './StopRow';

/** Above the platforms' scroll slop, or the list's pan gesture would block scrolling. */
const DRAG_ACTIVATION_DISTANCE = 12;

/** The list ends an unmoved drag when `isTouchActiveNative` turns false at a translation of 0. */
interface DragValues {
  isTouchActiveNative: SharedValue<boolean>;
  touchTranslate: SharedValue<number>;
}

interface StopListProps {
  plan: PlanDetail;
  /** One for each located stop. */
  legs: RouteLeg[];
  header: ReactNode;
  isDragging: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDraggingChange: (isDragging: boolean) => void;
  /** The rest of the page, which scrolls with the stops. */
  children: ReactNode;
}

export function StopList({
  plan,
  legs,
  header,
  isDragging,
  onMove,
  onDraggingChange,
  children,
}: StopListProps): ReactElement {
  const { systemActions } = useDependencies();
  const { locatedStops, unlocatedStops } = plan;
  const rowCount = countStops(plan);
  const dragValuesRef = useRef<DragValues>(null);
  // The list is Gesture Handler's FlatList, whose scroll gesture would cancel a fast drag.
  const scrollGestureProps: Pick<NativeViewGestureHandlerProps, 'enabled'> = {
    enabled: !isDragging,
  };

  function handleDragValuesInit(dragValues: DragValues): void {
    dragValuesRef.current = dragValues;
  }

  function handleScrollBeginDrag(): void {
    // A flick on a handle can scroll before the drag disables scrolling. That cancels the list's
    // pan gesture, which then never reports the end of the touch.
    dragValuesRef.current?.isTouchActiveNative.set(false);
  }

  function handleDragBegin(): void {
    // The list keeps the translation of an earlier pan, even of one that dragged no row.
    dragValuesRef.current?.touchTranslate.set(0);
    systemActions.triggerHaptic('selection');
    onDraggingChange(true);
  }

  function handleDragEnd({ from, to }: DragEndParams<LocatedStop>): void {
    onDraggingChange(false);
    onMove(from, to);
  }

  function renderStop({ item: stop, drag, isActive }: RenderItemParams<LocatedStop>): ReactElement {
    const index = locatedStops.indexOf(stop);
    const placement = { index, leg: legs[index]!, onDrag: drag, onMove };
    return (
      <CardSegment rowIndex={index} rowCount={rowCount} isDragged={isActive}>
        <StopRow plan={plan} stop={stop} placement={placement} />
      </CardSegment>
    );
  }

  return (
    <DraggableFlatList
      {...scrollGestureProps}
      data={locatedStops}
      keyExtractor={(stop) => stop.plot.id}
      renderItem={renderStop}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <>
          {unlocatedStops.map((stop, index) => (
            <CardSegment
              key={stop.plot.id}
              rowIndex={locatedStops.length + index}
              rowCount={rowCount}
            >
              <StopRow plan={plan} stop={stop} placement={null} />
            </CardSegment>
          ))}
          {children}
        </>
      }
      initialNumToRender={MAX_STOP_COUNT}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onAnimValInit={handleDragValuesInit}
      onScrollBeginDrag={handleScrollBeginDrag}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => systemActions.triggerHaptic('selection')}
      onDragEnd={handleDragEnd}
      containerStyle={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingBottom: SPACING.md },
});
