import { useTheme } from 'react-native-paper';
import IconTile from './IconTile';

const TILE_BY_PLATFORM = {
  web: { icon: 'laptop', accentName: 'green' },
  ios: { icon: 'cellphone', accentName: 'violet' },
  android: { icon: 'cellphone', accentName: 'cyan' },
};

export default function PlatformTile({ platform, size }) {
  const { accents } = useTheme();
  const { icon, accentName } = TILE_BY_PLATFORM[platform];
  return <IconTile icon={icon} size={size} colors={accents[accentName]} />;
}
