import { View } from 'react-native';

/** A browser takes the layout direction from the `dir` attribute. */
export default function DirectionView({ direction, ...viewProps }) {
  return <View {...viewProps} dir={direction} />;
}
