import { useId, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '../theme';

/**
 * An outlined input with its label above it and its error under it. Other
 * props, `ref` included, go to the `TextInput`.
 *
 * @param {object} props
 * @param {boolean} [props.isLabelInline] Puts the label inside the outline.
 * @param {string | null} [props.error]
 * @param {string} [props.hint] What to enter, or how to correct `error`.
 * @param {'ltr' | 'rtl'} [props.direction] Of the typed text; defaults to the layout's.
 */
export default function TextField({
  label,
  isLabelInline = false,
  error,
  hint,
  direction,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const theme = useTheme();
  const { colors, fonts } = theme;
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const textDirection = direction ?? theme.direction;
  const validColor = isFocused ? colors.primary : colors.outline;
  const messageStyle = {
    color: hasError ? colors.error : colors.onSurfaceVariant,
  };

  return (
    <View style={[styles.field, style]}>
      {!isLabelInline && <Text variant="titleSmall">{label}</Text>}
      <View
        style={[
          styles.outline,
          (isFocused || hasError) && styles.emphasizedOutline,
          {
            backgroundColor: colors.background,
            borderColor: hasError ? colors.error : validColor,
          },
        ]}>
        {isLabelInline && (
          <Text variant="bodyLarge" style={[styles.inlineLabel, messageStyle]}>
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={hasError || hint ? messageId : undefined}
          dir={textDirection}
          cursorColor={colors.primary}
          placeholderTextColor={colors.onSurfaceVariant}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            styles[textDirection],
            { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily },
            inputStyle,
          ]}
        />
        {trailing}
      </View>
      {(hasError || Boolean(hint)) && (
        <View
          id={messageId}
          accessible
          role={hasError ? 'alert' : undefined}
          aria-live="polite">
          {hasError && (
            <Text variant="titleSmall" style={messageStyle}>
              {error}
            </Text>
          )}
          {Boolean(hint) && (
            <Text variant="bodyMedium" style={messageStyle}>
              {hint}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    padding: 1,
  },
  emphasizedOutline: { borderWidth: 2, padding: 0 },
  inlineLabel: { paddingStart: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontSize: 16,
    // The surrounding border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
