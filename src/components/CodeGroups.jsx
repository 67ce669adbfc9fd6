import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { MONOSPACE_FONT_FAMILY } from '../theme';
import DirectionView from './DirectionView';

/** Shows a link code in groups of four characters, always left to right. */
export default function CodeGroups({ code, style }) {
  return (
    <DirectionView direction="ltr">
      <Text selectable style={[styles.code, style]}>
        {code.match(/.{1,4}/g).join(' ')}
      </Text>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
});
