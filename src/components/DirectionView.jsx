import { View } from 'react-native';

/** Lays out its children in `direction`, "ltr" or "rtl". */
export default function DirectionView({ direction, style, ...viewProps }) {
  return <View {...viewProps} style={[{ direction }, style]} />;
}
