import { Text } from 'react-native';

const ANCHOR_ATTRIBUTES = { target: '_blank', rel: 'noopener noreferrer' };

/** Part of a text that opens `href` in a new tab. */
export default function WebLink(textProps) {
  return <Text {...textProps} dir="ltr" hrefAttrs={ANCHOR_ATTRIBUTES} />;
}
