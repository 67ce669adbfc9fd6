import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { countSegments, MAX_SEGMENT_COUNT } from '../utils/segments';
import DirectionalText from './DirectionalText';

/** A single SMS shows its counter from this many remaining characters. */
const NEAR_LIMIT_COUNT = 20;

/** "53 / 2": the characters left in the last part, and the number of parts. */
function PartCounter({ body }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deferredBody = useDeferredValue(body);
  const { segmentCount, remainingCount } = useMemo(
    () => countSegments(deferredBody),
    [deferredBody],
  );
  if (segmentCount === 1 && remainingCount > NEAR_LIMIT_COUNT) {
    return null;
  }
  const isTooLong = segmentCount > MAX_SEGMENT_COUNT;
  return (
    <View
      accessible
      role="img"
      aria-label={t('composer.partCounter', {
        count: segmentCount,
        remainingCount,
      })}>
      <DirectionalText
        variant="bodySmall"
        maxFontSizeMultiplier={1.3}
        text={`${remainingCount} / ${segmentCount}`}
        style={{ color: isTooLong ? colors.error : colors.onSurfaceVariant }}
      />
    </View>
  );
}

export default memo(PartCounter);
