import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ListRow from './ListRow';

const THUMB_OFFSET = 20;
const OFF_THUMB_SCALE = 2 / 3;
const DURATION_MS = 150;

/**
 * A `ListRow` that is one large switch. It draws Material 3's track and thumb,
 * which React Native's `Switch` lacks.
 */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { animation, colors, direction } = useTheme();
  const [position] = useState(() => new Animated.Value(Number(isOn)));

  useEffect(() => {
    Animated.timing(position, {
      toValue: Number(isOn),
      duration: DURATION_MS * animation.scale,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [position, isOn, animation.scale]);

  const interpolatePosition = outputRange =>
    position.interpolate({ inputRange: [0, 1], outputRange });
  const trackStyle = {
    backgroundColor: isOn ? colors.primary : colors.surfaceContainerHighest,
    borderColor: isOn ? colors.primary : colors.outline,
  };
  const thumbStyle = {
    backgroundColor: isOn ? colors.onPrimary : colors.outline,
    transform: [
      {
        translateX: interpolatePosition([
          0,
          direction === 'rtl' ? -THUMB_OFFSET : THUMB_OFFSET,
        ]),
      },
      { scale: interpolatePosition([OFF_THUMB_SCALE, 1]) },
    ],
  };

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    padding: 2,
  },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
