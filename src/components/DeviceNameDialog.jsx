import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRuntime from '../hooks/useRuntime';
import { getTextDirection } from '../i18n/bidi';
import { MAX_DEVICE_NAME_LENGTH } from '../protocol/limits';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import TextField from './TextField';

function findErrorKey(deviceName) {
  if (deviceName === '') {
    return 'settings.deviceName.empty';
  }
  return deviceName.length > MAX_DEVICE_NAME_LENGTH
    ? 'settings.deviceName.tooLong'
    : null;
}

export default function DeviceNameDialog({ initialName, onClose }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [text, setText] = useState(initialName);
  const [errorKey, setErrorKey] = useState(null);

  function handleChangeText(newText) {
    setText(newText);
    setErrorKey(null);
  }

  function saveName() {
    const deviceName = text.trim();
    const validationErrorKey = findErrorKey(deviceName);
    if (validationErrorKey) {
      setErrorKey(validationErrorKey);
      return;
    }
    runtime
      .updateSettings({ deviceName })
      .then(onClose, () => setErrorKey('common.actionFailed'));
  }

  // The input is uncontrolled: a portal delivers `value` one render late, which moves the caret.
  return (
    <AppDialog
      title={t('settings.deviceName.dialogTitle')}
      isBackdropEnabled={text === initialName}
      onClose={onClose}
      actions={
        <>
          <AppButton mode="text" label={t('common.cancel')} onPress={onClose} />
          <AppButton mode="text" label={t('common.save')} onPress={saveName} />
        </>
      }>
      <TextField
        label={t('settings.deviceName.title')}
        defaultValue={initialName}
        error={errorKey && t(errorKey, { maxLength: MAX_DEVICE_NAME_LENGTH })}
        hint={errorKey ? undefined : t('settings.deviceName.hint')}
        direction={getTextDirection(text)}
        autoFocus
        autoCapitalize="words"
        blurOnSubmit={false}
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitEditing={saveName}
      />
    </AppDialog>
  );
}
