import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '../config/icons';
import { colors } from '../config/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 22, color = colors.text }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
