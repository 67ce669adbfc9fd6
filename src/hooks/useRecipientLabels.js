import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../utils/address';
import useRegionCode from './useRegionCode';

/**
 * Names a conversation or a `Recipient`.
 *
 * @returns {{ title: string, subtitle: string | null }} `subtitle` is the
 *   number when `title` is a name.
 */
export default function useRecipientLabels({
  address,
  displayName,
  lastInboundSlot,
}) {
  const { t } = useTranslation();
  const regionCode = useRegionCode(lastInboundSlot);
  const formattedAddress = useMemo(
    () => formatAddress(address, regionCode),
    [address, regionCode],
  );
  return {
    title: displayName || formattedAddress || t('conversation.unknownSender'),
    subtitle: displayName ? formattedAddress : null,
  };
}
