import { Modal, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import DirectionView from './DirectionView';

/** Shows `children` over the page and traps the focus. Escape calls `onClose`. */
export default function ModalLayer({ label, onClose, children }) {
  const { direction } = useTheme();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
        {children}
      </DirectionView>
    </Modal>
  );
}
