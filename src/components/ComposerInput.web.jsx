import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import useComposerInputStyle from '../hooks/useComposerInputStyle';
import useHasMouse from '../hooks/useHasMouse';

/** Safari ends a composition before its Enter, and then reports only this code. */
const IME_KEY_CODE = 229;

function isSendKey({ key, keyCode, shiftKey, isComposing }) {
  return (
    key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE
  );
}

/** A `textarea` neither grows nor shrinks by itself. */
function fitHeightToText(textarea) {
  if (textarea.value === '') {
    textarea.style.height = 'auto';
    return;
  }
  const { parentElement } = textarea;
  // If the parent collapsed while measuring, the list above it would scroll.
  parentElement.style.minHeight = `${parentElement.offsetHeight}px`;
  textarea.style.height = 'auto';
  const borderHeight = textarea.offsetHeight - textarea.clientHeight;
  textarea.style.height = `${textarea.scrollHeight + borderHeight}px`;
  parentElement.style.minHeight = '';
}

/** A `textarea` starts with its caret before a restored draft. */
function moveCaretToEnd(textarea) {
  textarea.selectionStart = textarea.value.length;
}

/**
 * A field that grows with its text. Enter calls `onSubmit`, except on a touch
 * screen, whose keyboard has no Shift+Enter to break a line.
 */
export default function ComposerInput({
  ref,
  value,
  maxLineCount,
  prefersFocus,
  onSubmit,
  ...inputProps
}) {
  const { direction } = useTheme();
  const hasMouse = useHasMouse();
  const style = useComposerInputStyle(maxLineCount);
  const widthRef = useRef(0);
  const textareaRef = useRef(null);
  useImperativeHandle(ref, () => textareaRef.current, []);
  useLayoutEffect(() => moveCaretToEnd(textareaRef.current), []);
  useLayoutEffect(() => fitHeightToText(textareaRef.current), [value]);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width !== widthRef.current) {
      widthRef.current = layout.width;
      fitHeightToText(textareaRef.current);
    }
  }

  function handleKeyPress(event) {
    if (isSendKey(event.nativeEvent) && hasMouse) {
      event.preventDefault();
      onSubmit();
    }
  }

  return (
    <TextInput
      {...inputProps}
      ref={textareaRef}
      multiline
      rows={1}
      dir={value === '' ? direction : 'auto'}
      autoComplete="off"
      autoFocus={prefersFocus && hasMouse}
      value={value}
      onKeyPress={handleKeyPress}
      onLayout={handleLayout}
      style={[style, styles.input]}
    />
  );
}

const styles = StyleSheet.create({
  // The pill around the field shows the focus.
  input: { outlineStyle: 'none' },
});
