import { memo, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useComposerBody from '../hooks/useComposerBody';
import useSimChoice from '../hooks/useSimChoice';
import useToastClearance from '../hooks/useToastClearance';
import { exceedsSegmentLimit } from '../utils/segments';
import ComposerInput from './ComposerInput';
import ComposerNotice from './ComposerNotice';
import PartCounter from './PartCounter';
import SendButton from './SendButton';
import SimPicker from './SimPicker';

const MAX_LINE_COUNT = 6;

/** About two lines on a phone. A longer text gets more of the pill's width. */
const MAX_SHORT_BODY_LENGTH = 40;

/**
 * The field, SIM chip and Send button. It owns the text, so that typing
 * re-renders nothing else. `ref` receives `{ simSlot, focusInput }`.
 *
 * @param {object} props
 * @param {number | null} props.preferredSlot The SIM until the user chooses one.
 * @param {boolean} [props.prefersFocus] Takes the focus if that opens no on-screen keyboard.
 * @param {() => boolean} [props.validateSend] Returns false to refuse a send.
 * @param {(reply: { body: string, simSlot: number }) => Promise<void>} props.onSend
 */
function Composer({
  ref,
  initialBody = '',
  preferredSlot,
  prefersFocus = false,
  validateSend = () => true,
  onBodyChange,
  onSend,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const updateToastClearance = useToastClearance();
  const barHeightRef = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const { body, errorCode, changeBody, submitBody } = useComposerBody(
    initialBody,
    onBodyChange,
  );
  const hasText = body.trim() !== '';
  const isLongBody = body.length > MAX_SHORT_BODY_LENGTH;
  const simChoice = useSimChoice(preferredSlot, hasText);
  const { sims, simSlot, isSimPresent, chooseSlot } = simChoice;
  const isTooLong = exceedsSegmentLimit(body);
  const canSend = hasText && isSimPresent && !isTooLong;
  const hasSimPicker = sims.length > 1;
  const pillColors = {
    backgroundColor: colors.header,
    borderColor: isFocused ? colors.primary : colors.header,
  };

  useImperativeHandle(
    ref,
    () => ({ simSlot, focusInput: () => inputRef.current.focus() }),
    [simSlot],
  );

  function handleLayout(event) {
    barHeightRef.current = event.nativeEvent.layout.height;
    updateToastClearance(event);
  }

  async function handleSend() {
    if (canSend && validateSend()) {
      // Shrinking now would lay out the message list ahead of the upload.
      setMinHeight(barHeightRef.current);
      await submitBody(submittedBody =>
        onSend({ body: submittedBody, simSlot }),
      );
      setMinHeight(0);
    }
  }

  return (
    <View onLayout={handleLayout} style={[styles.bar, { minHeight }]}>
      <ComposerNotice
        errorCode={errorCode}
        isTooLong={isTooLong}
        simChoice={simChoice}
      />
      <View style={styles.controls}>
        <View
          style={[
            styles.pill,
            hasSimPicker && styles.pillWithPicker,
            pillColors,
          ]}>
          <ComposerInput
            ref={inputRef}
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            maxLineCount={MAX_LINE_COUNT}
            prefersFocus={prefersFocus}
            value={body}
            onChangeText={changeBody}
            onSubmit={handleSend}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
          {hasSimPicker && (
            <SimPicker
              sims={sims}
              simSlot={simSlot}
              prefersCompact={isLongBody}
              onChoose={chooseSlot}
            />
          )}
        </View>
        <View style={styles.sendColumn}>
          <PartCounter body={body} />
          <SendButton isEnabled={canSend} onPress={handleSend} />
        </View>
      </View>
    </View>
  );
}

export default memo(Composer);

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', gap: 8, padding: 12, paddingTop: 4 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: 26,
    borderWidth: 1,
    paddingStart: 18,
    paddingEnd: 18,
    paddingVertical: 1,
    gap: 8,
  },
  pillWithPicker: { paddingEnd: 10 },
  sendColumn: { alignItems: 'center', gap: 4 },
});
