import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room under the caret for the field's error and its submit button. */
const BOTTOM_OFFSET = 160;

/** Scrolls the focused field clear of the keyboard. */
export default function KeyboardScrollView(scrollViewProps) {
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={BOTTOM_OFFSET}
    />
  );
}
