import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { wait } from './person';

/** Jest lays nothing out, so lists are told these sizes. Ten rows are in view. */
const VIEW = { width: 390, height: 640 };
const ROW_HEIGHT = 64;

const LONGER_THAN_A_BATCH = 100;

/** Those on a screen that lies beneath count too. */
function rowsLabelled(label: RegExp) {
  return screen.queryAllByLabelText(label, { includeHiddenElements: true });
}

/** Plays the phone's layout until the list stops adding rows, and tells how many it has drawn. */
export async function countRows(label: RegExp): Promise<number> {
  const rows = rowsLabelled(label);
  const list = rows.length > 0 && listAround(rows[0]);
  if (!list) return rows.length;

  fireEvent(list, 'layout', { nativeEvent: { layout: VIEW } });
  fireEvent(list, 'contentSizeChange', VIEW.width, list.props.data.length * ROW_HEIGHT);
  rows.forEach((row, index) => {
    const layout = { x: 0, y: index * ROW_HEIGHT, width: VIEW.width, height: ROW_HEIGHT };
    if (!list.props.getItemLayout)
      fireEvent(cellAround(row), 'layout', { nativeEvent: { layout } });
  });
  await wait(LONGER_THAN_A_BATCH);
  return rowsLabelled(label).length === rows.length ? rows.length : countRows(label);
}

/** What `action` does to the rows. A view that React has drawn again has new props. */
export async function rowsDrawnBy(action: () => Promise<unknown>, label: RegExp) {
  await countRows(label);
  const before = new Map(rowsLabelled(label).map((row) => [row, row.props]));
  await action();
  await countRows(label);
  const after = rowsLabelled(label);
  const drawn = after.filter((row) => !before.has(row)).length;
  const kept = after.filter((row) => before.get(row) === row.props).length;
  return { drawn, redrawn: after.length - drawn - kept, kept };
}

/** Null for a row that isn't in a FlatList. */
function listAround(row: ReactTestInstance) {
  return closest(row, ({ type, props }) => type === 'RCTScrollView' && 'data' in props);
}

/** The view in which the list wraps a row, to measure it and to follow the focus. */
function cellAround(row: ReactTestInstance) {
  return closest(row, ({ props }) => props.onLayout && props.onFocusCapture);
}

function closest(node: ReactTestInstance | null, matches: (node: ReactTestInstance) => boolean) {
  return !node || matches(node) ? node : closest(node.parent, matches);
}
