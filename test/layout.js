import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// Jest has no layout engine, and a chart draws nothing until it is told its size.

const laidOut = new WeakSet();

function viewsAwaitingLayout(node) {
  // A long list would take each row to fill the window, and drop the others.
  if (typeof node === 'string' || node.props.getItemCount) return [];
  const waiting = typeof node.type === 'string' && node.props.onLayout && !laidOut.has(node);
  return [...(waiting ? [node] : []), ...node.children.flatMap(viewsAwaitingLayout)];
}

/** Tells each view that listens for its layout, once, that it is the size of the window. */
export async function layOutNewViews() {
  const views = viewsAwaitingLayout(screen.UNSAFE_root);
  if (views.length === 0) return;
  const { width, height } = Dimensions.get('window');
  const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} };
  await act(async () => {
    for (const view of views) {
      laidOut.add(view);
      view.props.onLayout(event);
    }
  });
}
