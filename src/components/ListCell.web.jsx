import { useLayoutEffect } from 'react';
import { View } from 'react-native';

/** Moves cells around the focused one, which would lose the focus if it moved. */
function sortCells(container) {
  const cells = [...container.children].sort(
    (first, second) => first.dataset.index - second.dataset.index,
  );
  const focusedIndex = cells.findIndex(cell =>
    cell.contains(document.activeElement),
  );
  const fixedIndex =
    focusedIndex === -1 ? Math.floor(cells.length / 2) : focusedIndex;
  for (let index = fixedIndex + 1; index < cells.length; index += 1) {
    if (cells[index - 1].nextSibling !== cells[index]) {
      cells[index - 1].after(cells[index]);
    }
  }
  for (let index = fixedIndex - 1; index >= 0; index -= 1) {
    if (cells[index].nextSibling !== cells[index + 1]) {
      cells[index + 1].before(cells[index]);
    }
  }
}

/**
 * A FlashList cell that keeps the document in list order. Recycled cells are
 * otherwise in any order, and Tab, screen readers and selection follow it.
 */
export default function ListCell({ ref, index, ...viewProps }) {
  useLayoutEffect(() => sortCells(ref.current.parentElement), [ref, index]);
  return <View {...viewProps} ref={ref} dataSet={{ index }} />;
}
