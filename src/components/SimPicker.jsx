import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '../theme';
import ActionMenu from './ActionMenu';
import TonalChip from './TonalChip';

/** The composer's SIM chip and the menu that it opens. */
function SimPicker({ sims, simSlot, onChoose }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = sims.map(({ slotIndex, carrierLabel }) => ({
    icon: 'sim-outline',
    title: t('simPhone.simName', { slot: slotIndex }),
    description: carrierLabel,
    isChecked: slotIndex === simSlot,
    onPress: () => onChoose(slotIndex),
  }));
  return (
    <>
      <TonalChip
        icon="sim-outline"
        label={t('simPhone.simName', { slot: simSlot })}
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
