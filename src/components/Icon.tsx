import type { LucideIcon } from 'lucide-react-native';
import { useTheme, type ColorName } from '@/theme';

interface IconProps {
  /** Import it as `lucide-react-native/icons/<name>`: the barrel adds every icon to the bundle. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The text or the control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'text', fill, strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      strokeWidth={strokeWidth}
      style={iconStyle}
    />
  );
}

const iconStyle = { flexShrink: 0 };
