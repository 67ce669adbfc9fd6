import { StyleSheet } from 'react-native';
import useTimeFormat from '../hooks/useTimeFormat';
import SecondaryText from './SecondaryText';

export default function DaySeparator({ timeMs }) {
  const { formatDay } = useTimeFormat();
  return (
    <SecondaryText
      role="heading"
      aria-level={2}
      variant="labelMedium"
      style={styles.day}>
      {formatDay(timeMs)}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 8, paddingBottom: 12, textAlign: 'center' },
});
