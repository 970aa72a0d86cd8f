import { useEffect, useMemo, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useClock } from "#hooks/app/useClock";
import {
  createDragController,
  getRowOffset,
} from "#hooks/tasks/createDragController";

// Below a scroll view's threshold, so that the pan gesture activates first.
const ACTIVATION_DISTANCE = 2;
const AUTO_SCROLL_EDGE_FRACTION = 0.22;

function getScrollDirection(windowFraction) {
  if (windowFraction < AUTO_SCROLL_EDGE_FRACTION) {
    return -1;
  }
  return windowFraction > 1 - AUTO_SCROLL_EDGE_FRACTION ? 1 : 0;
}

export function useDragController() {
  const clock = useClock();
  const [controller] = useState(() => createDragController(clock));
  useEffect(() => controller.endDrag, [controller]);
  return controller;
}

/**
 * Returns the pan `gesture` for the handle of the row at `index`, and that
 * row's state. A drop calls `onMove(fromIndex, toIndex)`.
 */
export function useRowDrag({ controller, rowIds, index, onMove }) {
  const windowHeight = useWindowDimensions().height;
  const rowState = useStore(
    controller.store,
    useShallow(({ drag }) => ({
      offset: getRowOffset(drag, index),
      isDragged: drag?.fromIndex === index,
      isOtherRowDragged: drag !== null && drag.fromIndex !== index,
    })),
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(ACTIVATION_DISTANCE)
        .onStart(() => {
          Keyboard.dismiss();
          controller.startDrag(rowIds, index);
        })
        .onUpdate(({ translationY, absoluteY }) =>
          controller.updateDrag({
            translation: translationY,
            scrollDirection: getScrollDirection(absoluteY / windowHeight),
          }),
        )
        .onEnd((_event, isDrop) => {
          const drag = controller.endDrag();
          if (isDrop && drag && drag.toIndex !== drag.fromIndex) {
            onMove(drag.fromIndex, drag.toIndex);
          }
        }),
    [controller, rowIds, index, onMove, windowHeight],
  );
  return { gesture, ...rowState };
}
