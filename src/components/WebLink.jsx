import { Linking, Text } from 'react-native';
import useAction from '../hooks/useAction';

/** Part of a text that opens `href` in the phone's browser. */
export default function WebLink({ href, ...textProps }) {
  const runAction = useAction();
  return (
    <Text
      {...textProps}
      role="link"
      onPress={() => runAction(() => Linking.openURL(href))}
    />
  );
}
