import { TextInput } from 'react-native';
import useComposerInputStyle from '../hooks/useComposerInputStyle';

/**
 * A field that grows with its text. `onSubmit` and `prefersFocus` are for
 * browsers: on a phone, Return breaks the line.
 */
export default function ComposerInput({
  maxLineCount,
  prefersFocus,
  onSubmit,
  ...inputProps
}) {
  const style = useComposerInputStyle(maxLineCount);
  return <TextInput {...inputProps} multiline style={style} />;
}
