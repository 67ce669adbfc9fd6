import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';

/**
 * Suspends the lists of a covered screen. A browser stack hides that screen
 * with `display: none`, where FlashList would measure every row as 0 dp tall,
 * mount them all and lose its scroll position.
 */
export default function ListActivity({ children }) {
  const isFocused = useIsFocused();
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>
  );
}
