import { StyleSheet, View } from 'react-native';

import { applyAlpha, getGlyphColor, getLegibleColor } from '../config/colorMath';
import type { IconName } from '../config/icons';
import { getSymbolIcon } from '../config/symbols';
import { colors } from '../config/theme';
import { Icon } from './Icon';

interface TileProps {
  /** A hex colour. */
  color?: string;
  size?: number;
  variant?: 'solid' | 'tinted';
}

export function IconTile(props: TileProps & { icon: IconName }) {
  const { icon, color = colors.primary, size = 40, variant = 'tinted' } = props;
  const isSolid = variant === 'solid';
  const backgroundColor = isSolid ? color : applyAlpha(color, 0.15);
  return (
    <View
      testID="icon-tile"
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={isSolid ? getGlyphColor(color) : getLegibleColor(color)}
      />
    </View>
  );
}

/** A tour's or place's symbol, in its colour. */
export function SymbolTile({ symbol, ...props }: TileProps & { symbol: string }) {
  return <IconTile icon={getSymbolIcon(symbol)} size={48} variant="solid" {...props} />;
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
