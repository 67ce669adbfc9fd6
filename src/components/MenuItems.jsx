import { useTheme } from 'react-native-paper';
import AppIcon from './AppIcon';
import ListRow from './ListRow';

/**
 * @typedef {object} MenuAction
 * @property {string} icon
 * @property {string} title Unique within its menu.
 * @property {string} [description]
 * @property {boolean} [isDestructive]
 * @property {boolean} [isChecked] Makes the item a radio button.
 * @property {() => void} onPress Called after the menu's `onClose`.
 */

/** @param {{ actions: Array<MenuAction | false> }} props `false` is skipped. */
export default function MenuItems({ actions, onClose, itemStyle }) {
  const { colors } = useTheme();
  return actions.filter(Boolean).map(action => (
    <ListRow
      key={action.title}
      role={action.isChecked === undefined ? 'button' : 'radio'}
      aria-checked={action.isChecked}
      icon={action.icon}
      title={action.title}
      description={action.description}
      color={action.isDestructive ? colors.error : undefined}
      trailing={
        action.isChecked && <AppIcon name="check" color={colors.primary} />
      }
      style={itemStyle}
      onPress={() => {
        onClose();
        action.onPress();
      }}
    />
  ));
}
