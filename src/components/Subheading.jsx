import { Text } from 'react-native-paper';

/** A `Text` that screen readers list as a heading under the screen's title. */
export default function Subheading(textProps) {
  return <Text {...textProps} role="heading" aria-level={2} />;
}
