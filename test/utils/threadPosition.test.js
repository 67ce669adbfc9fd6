import { updatePosition } from '../../src/utils/threadPosition';

const AT_END = {
  offset: 1200,
  contentHeight: 2000,
  viewportHeight: 800,
  isPinned: true,
  isFollowing: true,
};
const AT_START = { ...AT_END, offset: 0, isPinned: false, isFollowing: false };

test('stays pinned when a scroll event reports added rows', () => {
  const measurements = { offset: 1200, contentHeight: 2600 };

  expect(updatePosition(AT_END, measurements, false).isPinned).toBe(true);
});

test('unpins but still follows after a short scroll up', () => {
  expect(updatePosition(AT_END, { offset: 1000 }, false)).toMatchObject({
    isPinned: false,
    isFollowing: true,
  });
});

test('stops following beyond a quarter of the viewport', () => {
  expect(updatePosition(AT_END, { offset: 999 }, false).isFollowing).toBe(
    false,
  );
});

test('pins when the user scrolls to the end', () => {
  expect(updatePosition(AT_START, { offset: 1200 }, false).isPinned).toBe(true);
});

test('follows when every row fits without scrolling', () => {
  expect(
    updatePosition(AT_START, { contentHeight: 800 }, false).isFollowing,
  ).toBe(true);
});

test('does not follow at the end of a page while newer pages exist', () => {
  expect(updatePosition(AT_START, { offset: 1200 }, true)).toMatchObject({
    isPinned: false,
    isFollowing: false,
  });
});
