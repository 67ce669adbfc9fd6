import { getMenuPosition } from '../../src/utils/menuPosition';

const WINDOW_SIZE = { width: 1000, height: 800 };

function createAnchor(left, top) {
  return { left, top, right: left + 48, bottom: top + 48 };
}

test('opens under an anchor in the upper half', () => {
  expect(getMenuPosition(createAnchor(500, 100), WINDOW_SIZE, 'ltr').top).toBe(
    148,
  );
});

test('opens above an anchor in the lower half', () => {
  expect(
    getMenuPosition(createAnchor(500, 700), WINDOW_SIZE, 'ltr').bottom,
  ).toBe(100);
});

test.each([
  ['ltr', 0, 8],
  ['rtl', 952, 728],
])('stays inside a %s window', (direction, anchorLeft, expectedLeft) => {
  const position = getMenuPosition(
    createAnchor(anchorLeft, 0),
    WINDOW_SIZE,
    direction,
  );

  expect(position.left).toBe(expectedLeft);
});
