import { setImmediate as nextTurn } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

/** Nothing is measured under Jest, so this tells every view that asks that it has room. */
export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 300, height: 400 } };
  const views = screen.UNSAFE_root.findAll((node) => String(node.type) === 'View' && node.props.onLayout);
  act(() => views.forEach((view) => view.props.onLayout({ nativeEvent, persist: () => undefined })));
}

/** Plays `events` through the first gesture of the detector that holds `view`. */
export async function gesture(view: ReactTestInstance, events: Parameters<typeof fireGestureHandler>[1]) {
  // A detector takes its new callbacks just after a render.
  await nextTurn();
  let detector = view;
  while (detector.type !== GestureDetector) detector = detector.parent!;
  act(() => fireGestureHandler(detector.props.gesture.toGestureArray()[0], events));
}
