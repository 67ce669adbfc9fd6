import Backdrop from './Backdrop';
import ModalLayer from './ModalLayer';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet as tall as its `children`, which are usually `ListRow`
 * elements. On phones they render outside the navigator, so they can't call
 * `useNavigation`.
 */
export default function ActionSheet({ isOpen, onClose, title, children }) {
  if (!isOpen) {
    return null;
  }
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <SheetPanel title={title} onClose={onClose}>
        {children}
      </SheetPanel>
    </ModalLayer>
  );
}
