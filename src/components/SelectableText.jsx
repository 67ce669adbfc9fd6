import { TextInput } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import useServices from '../hooks/useServices';

/** Text of which the user can select any part. */
export default function SelectableText({ text }) {
  const { colors, fonts } = useTheme();
  const { device } = useServices();
  // On iOS a selectable `Text` can only be copied whole.
  if (device.platform === 'ios') {
    return (
      <TextInput
        multiline
        readOnly
        scrollEnabled={false}
        value={text}
        style={{ color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize }}
      />
    );
  }
  return (
    <Text selectable variant="bodyLarge">
      {text}
    </Text>
  );
}
