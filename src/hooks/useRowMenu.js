import { useCallback, useState } from 'react';
import useServices from './useServices';

/** Tracks which of `items` has its menu open. `openMenu` takes the item's id. */
export default function useRowMenu(items) {
  const { haptics } = useServices();
  const [menuId, setMenuId] = useState(null);
  const openMenu = useCallback(
    id => {
      haptics.playSelection();
      setMenuId(id);
    },
    [haptics],
  );
  const menuItem =
    menuId === null ? undefined : items.find(({ id }) => id === menuId);

  // The menu would otherwise reopen when a removed item returns to `items`.
  if (menuId !== null && menuItem === undefined) {
    setMenuId(null);
  }
  return { menuItem, openMenu, closeMenu: () => setMenuId(null) };
}
