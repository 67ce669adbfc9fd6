import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import useIsWide from '../hooks/useIsWide';
import { isolateText } from '../i18n/bidi';
import { RADIUS } from '../theme';
import ActionMenu from './ActionMenu';
import TonalChip from './TonalChip';

/** In a narrower window, scaled by font size, the chip shows only the slot. */
const MIN_FULL_LABEL_WIDTH = 340;

/** The composer's SIM chip and the menu that it opens. */
function SimPicker({ sims, simSlot, prefersCompact, onChoose }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const isCompact =
    (prefersCompact && !isWide) || width / fontScale < MIN_FULL_LABEL_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  const actions = sims.map(({ slotIndex, carrierLabel }) => ({
    icon: 'sim-outline',
    title: t('simPhone.simName', { slot: slotIndex }),
    description: carrierLabel && isolateText(carrierLabel),
    isChecked: slotIndex === simSlot,
    onPress: () => onChoose(slotIndex),
  }));
  return (
    <>
      <TonalChip
        icon="sim-outline"
        label={isCompact ? simSlot : t('simPhone.simName', { slot: simSlot })}
        accessibilityLabel={t('composer.changeSim', { slot: simSlot })}
        borderRadius={RADIUS.bubble}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={t('composer.simSheetTitle')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default memo(SimPicker);
