import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Surface, useTheme } from 'react-native-paper';
import useHasMouse from '../hooks/useHasMouse';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { getMenuPosition } from '../utils/menuPosition';
import MenuItems from './MenuItems';
import MenuSheet from './MenuSheet';
import ModalLayer from './ModalLayer';

/** A menu beside the control that opened it, or a sheet on a touch screen. */
export default function ActionMenu({ title, actions, onClose }) {
  const { direction } = useTheme();
  const hasMouse = useHasMouse();
  const windowSize = useWindowDimensions();
  const [anchor] = useState(() =>
    document.activeElement.getBoundingClientRect(),
  );
  if (!hasMouse) {
    return <MenuSheet title={title} actions={actions} onClose={onClose} />;
  }
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View aria-hidden onClick={onClose} style={StyleSheet.absoluteFill} />
      <Surface
        elevation={3}
        style={[styles.menu, getMenuPosition(anchor, windowSize, direction)]}>
        <ScrollView contentContainerStyle={styles.items}>
          <MenuItems
            actions={actions}
            onClose={onClose}
            itemStyle={styles.item}
          />
        </ScrollView>
      </Surface>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', borderRadius: RADIUS.card, overflow: 'hidden' },
  items: { paddingVertical: 8 },
  item: { minHeight: MIN_TOUCH_SIZE },
});
