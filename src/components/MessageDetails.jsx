import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useReceiverState from '../hooks/useReceiverState';
import useRecipientLabels from '../hooks/useRecipientLabels';
import useTimeFormat from '../hooks/useTimeFormat';
import { isolateText } from '../i18n/bidi';
import { joinDetails } from '../utils/joinDetails';
import { countSegments } from '../utils/segments';
import DirectionalText from './DirectionalText';
import SecondaryText from './SecondaryText';

export default function MessageDetails({ message }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useTimeFormat();
  const { address, direction, failureReason, simSlot, subscriptionId } =
    message;
  const { title } = useRecipientLabels({ address, lastInboundSlot: simSlot });
  const carrierLabel = useReceiverState(
    ({ phone }) =>
      phone.sims.find(sim => sim.subscriptionId === subscriptionId)
        ?.carrierLabel,
  );

  const valueByField = {
    [direction === 'in' ? 'from' : 'to']: title,
    time: formatDateTime(message.createdAt),
    status: joinDetails([
      t(`message.status.${message.status}`),
      failureReason && t(`failure.${failureReason}.title`),
    ]),
    sim: joinDetails([
      simSlot && t('simPhone.simName', { slot: simSlot }),
      carrierLabel && isolateText(carrierLabel),
    ]),
    parts: String(countSegments(message.body).segmentCount),
    keptUntil: formatDate(message.expiresAt),
  };

  return (
    <View style={styles.fields}>
      {Object.entries(valueByField)
        .filter(([, value]) => value !== '')
        .map(([field, value]) => (
          <View key={field} accessible>
            <SecondaryText variant="labelMedium">
              {t(`message.details.${field}`)}
            </SecondaryText>
            <DirectionalText variant="bodyLarge" text={value} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
});
