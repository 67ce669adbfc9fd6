import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import useIsWide from '../hooks/useIsWide';
import LinkIllustration from './LinkIllustration';
import NumberedSteps from './NumberedSteps';
import SecondaryText from './SecondaryText';

/** The top of a browser's first screen: an illustration, `title` and numbered `steps`. */
export default function LinkIntroduction({ platform, title, body, steps }) {
  const isWide = useIsWide();
  const alignmentStyle = !isWide && styles.centered;
  return (
    <View style={styles.container}>
      <LinkIllustration platform={platform} style={alignmentStyle} />
      <Text
        role="heading"
        variant={isWide ? 'headlineLarge' : 'headlineMedium'}
        style={alignmentStyle}>
        {title}
      </Text>
      {body && (
        <SecondaryText
          variant="bodyLarge"
          style={[styles.body, alignmentStyle]}>
          {body}
        </SecondaryText>
      )}
      <NumberedSteps steps={steps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 22, paddingHorizontal: 4 },
  centered: { alignSelf: 'center', textAlign: 'center' },
  body: { marginTop: -12 },
});
