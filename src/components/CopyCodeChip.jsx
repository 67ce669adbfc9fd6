import { useTranslation } from 'react-i18next';
import useCopyText from '../hooks/useCopyText';
import TonalChip from './TonalChip';

export default function CopyCodeChip({ code, style }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <TonalChip
      icon="content-copy"
      label={t('message.copyCode', { code })}
      onPress={() => copyText(code)}
      style={style}
    />
  );
}
