import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../context/ThemeContext';
import { sizes, type ColorToken } from '../../theme/Theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon. The enclosing control carries the accessible name. */
export function Icon({
  name,
  color = 'textMuted',
  size = sizes.icon,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}
