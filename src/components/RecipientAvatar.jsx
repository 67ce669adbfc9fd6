import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '../theme';
import { isLetteredAddress } from '../utils/address';
import { getColorIndex, getInitials } from '../utils/avatar';
import AppIcon from './AppIcon';

/** The initials of a conversation or `Recipient`, or an icon if it has no name. */
export default function RecipientAvatar({ recipient, size = 46 }) {
  const { avatarColors } = useTheme();
  const { background, foreground } =
    avatarColors[getColorIndex(recipient.id, avatarColors.length)];
  const initials = getInitials(recipient.displayName ?? '');
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}>
      {initials ? (
        <Text
          variant="titleMedium"
          allowFontScaling={false}
          style={{ color: foreground }}>
          {initials}
        </Text>
      ) : (
        <AppIcon
          name={isLetteredAddress(recipient.address) ? 'domain' : 'account'}
          color={foreground}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
