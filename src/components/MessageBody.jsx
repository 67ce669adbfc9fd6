import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import useIsBrowser from '../hooks/useIsBrowser';
import { getTextDirection } from '../i18n/bidi';
import { MAX_CONTENT_WIDTH } from '../theme';
import { isolateNumbers } from '../utils/isolateNumbers';
import { splitByRanges } from '../utils/textRanges';
import { findWebLinks } from '../utils/webLinks';
import DirectionView from './DirectionView';
import WebLink from './WebLink';

/**
 * The text of a bubble, in its own direction. It is selectable only in a
 * browser: on a phone, a long press opens the menu, which has "Select text".
 */
export default function MessageBody({ message, color, onOpenMenu }) {
  const { t } = useTranslation();
  const isBrowser = useIsBrowser();
  const isBlank = message.body.trim() === '';
  const body = isBlank ? t('message.emptyBody') : message.body;
  const direction = getTextDirection(body);
  const authorLabel = t(`message.direction.${message.direction}`);
  // A browser has no `accessibilityHint`, so a group names the author there.
  const groupProps = isBrowser && { role: 'group', 'aria-label': authorLabel };
  const parts = useMemo(() => splitByRanges(body, findWebLinks(body)), [body]);

  return (
    <DirectionView {...groupProps} direction={direction}>
      <Text
        accessible
        variant="bodyLarge"
        selectable={isBrowser}
        accessibilityHint={authorLabel}
        accessibilityActions={[
          { name: 'longpress', label: t('message.options') },
        ]}
        onAccessibilityAction={onOpenMenu}
        style={[
          styles.body,
          isBlank && styles.blank,
          { color, writingDirection: direction },
        ]}>
        {parts.map(({ text, range }) =>
          range ? (
            <WebLink
              key={range.start}
              href={range.href}
              style={styles.link}
              onLongPress={isBrowser ? undefined : onOpenMenu}>
              {text}
            </WebLink>
          ) : (
            isolateNumbers(text, direction)
          ),
        )}
      </Text>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  body: {
    maxWidth: MAX_CONTENT_WIDTH,
    textAlign: Platform.select({ web: 'start', default: 'auto' }),
  },
  blank: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
});
