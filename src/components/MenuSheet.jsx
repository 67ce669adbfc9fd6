import ActionSheet from './ActionSheet';
import MenuItems from './MenuItems';

/** A bottom sheet of `MenuAction` items, open while it is mounted. */
export default function MenuSheet({ title, actions, onClose }) {
  return (
    <ActionSheet isOpen title={title} onClose={onClose}>
      <MenuItems actions={actions} onClose={onClose} />
    </ActionSheet>
  );
}
