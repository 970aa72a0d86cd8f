import { clamp, minBy, noop, sum } from "es-toolkit";
import { createStore } from "zustand/vanilla";

const AUTO_SCROLL_INTERVAL_MS = 16;
const AUTO_SCROLL_STEP = 10;

/** Returns how far the row at `fromIndex` travels to end at `toIndex`. */
function getMoveDistance(heights, fromIndex, toIndex) {
  return toIndex >= fromIndex
    ? sum(heights.slice(fromIndex + 1, toIndex + 1))
    : -sum(heights.slice(toIndex, fromIndex));
}

/** Returns the vertical displacement of the row at `index` during `drag`. */
export function getRowOffset(drag, index) {
  if (!drag) {
    return 0;
  }
  const { fromIndex, toIndex, distance, rowHeight } = drag;
  if (index === fromIndex) {
    return distance;
  }
  if (index > fromIndex && index <= toIndex) {
    return -rowHeight;
  }
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}

/**
 * Tracks the drag of one row in a scroll view, in points. The store's `drag` is
 * null, or `{ fromIndex, toIndex, distance, rowHeight }`.
 */
export function createDragController(clock) {
  const store = createStore(() => ({ drag: null }));
  const heightsById = new Map();
  let scrollView = null;
  let scrollOffset = 0;
  let gesture = null;
  let cancelAutoScroll = noop;

  function publishDrag() {
    const { heights, fromIndex, translation, startScrollOffset } = gesture;
    const distances = heights.map((_height, index) =>
      getMoveDistance(heights, fromIndex, index),
    );
    const pointerDistance = translation + scrollOffset - startScrollOffset;
    const distance = clamp(pointerDistance, distances[0], distances.at(-1));
    const toIndex = minBy([...distances.keys()], (index) =>
      Math.abs(distances[index] - distance),
    );
    store.setState({
      drag: { fromIndex, toIndex, distance, rowHeight: heights[fromIndex] },
    });
  }

  function scrollTowardsPointer() {
    const { heights, translation, scrollDirection } = gesture;
    const isMovingTowardsEdge = translation * scrollDirection > 0;
    const nextIndex = store.getState().drag.toIndex + scrollDirection;
    if (isMovingTowardsEdge && nextIndex in heights) {
      const y = scrollOffset + scrollDirection * AUTO_SCROLL_STEP;
      scrollView.scrollTo({ y, animated: false });
    }
  }

  function scheduleAutoScroll() {
    cancelAutoScroll = clock.startTimer(() => {
      scheduleAutoScroll();
      scrollTowardsPointer();
    }, AUTO_SCROLL_INTERVAL_MS);
  }

  /** Returns the finished drag, or null if there was none. */
  function endDrag() {
    const { drag } = store.getState();
    cancelAutoScroll();
    gesture = null;
    store.setState({ drag: null });
    return drag;
  }

  function startDrag(rowIds, fromIndex) {
    endDrag();
    gesture = {
      heights: rowIds.map((id) => heightsById.get(id)),
      fromIndex,
      startScrollOffset: scrollOffset,
      translation: 0,
      scrollDirection: 0,
    };
    publishDrag();
    scheduleAutoScroll();
  }

  /** `changes` may have `translation`, and `scrollDirection`: -1, 0 or 1. */
  function updateDrag(changes) {
    if (gesture) {
      gesture = { ...gesture, ...changes };
      publishDrag();
    }
  }

  function setScrollOffset(offset) {
    scrollOffset = offset;
    updateDrag({});
  }

  return {
    store,
    startDrag,
    updateDrag,
    endDrag,
    setScrollOffset,
    setScrollView(view) {
      scrollView = view;
    },
    setRowHeight(id, height) {
      heightsById.set(id, height);
    },
  };
}
