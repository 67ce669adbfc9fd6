import { Text as NativeText, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { getTextDirection } from '../i18n/bidi';
import { isolateNumbers } from '../utils/isolateNumbers';
import { findMatchRanges } from '../utils/searchText';
import { splitByRanges } from '../utils/textRanges';

const LEFT_TO_RIGHT_MARK = '\u200e';

/**
 * A name, number or snippet that keeps its own direction while it is aligned
 * with the layout. Matches of `query` are highlighted.
 */
export default function DirectionalText({ text, query, style, ...textProps }) {
  const theme = useTheme();
  const direction = getTextDirection(text);
  // Android ignores `writingDirection` and would reverse a number's groups.
  const prefix =
    theme.direction === 'rtl' && direction === 'ltr' ? LEFT_TO_RIGHT_MARK : '';
  const content = prefix + isolateNumbers(text, direction);
  return (
    <Text
      {...textProps}
      style={[
        { writingDirection: direction },
        textProps.numberOfLines === 1 && styles.singleLine,
        style,
      ]}>
      {query ? renderMatches(content, query, theme.colors) : content}
    </Text>
  );
}

function renderMatches(text, query, colors) {
  const matchColors = {
    backgroundColor: colors.warningContainer,
    color: colors.onWarningContainer,
  };
  return splitByRanges(text, findMatchRanges(text, query)).map(part =>
    part.range ? (
      <NativeText key={part.range.start} style={[styles.match, matchColors]}>
        {part.text}
      </NativeText>
    ) : (
      part.text
    ),
  );
}

const styles = StyleSheet.create({
  // A truncated line is clipped to its box, and Arabic dots hang below the line.
  singleLine: { paddingVertical: 4, marginVertical: -4 },
  match: { fontWeight: '700' },
});
