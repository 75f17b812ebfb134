import { StyleSheet, View } from 'react-native';

import { getGlyphColor } from '../../config/colorMath';
import type { IconName } from '../../config/icons';
import { COLOR_GROUPS, getColorName, QUICK_COLORS } from '../../config/palette';
import { colors, radii, sizes } from '../../config/theme';
import { Icon } from '../Icon';
import { QuickPicker } from './QuickPicker';

const GROUPS = COLOR_GROUPS.map((group) => ({
  title: group.title,
  items: group.colors.map(({ name, value }) => ({ label: name, value })),
}));

interface ColorPickerProps {
  value: string | null;
  onChange: (color: string | null) => void;
  /** Offers "The tour’s colour" first, whose value is null. */
  tourColor?: string;
}

export function ColorPicker({ value, onChange, tourColor }: ColorPickerProps) {
  return (
    <QuickPicker<string | null>
      label="Colour"
      hint={tourColor === undefined ? undefined : 'The first one follows the tour’s colour.'}
      catalogName="colours"
      groups={GROUPS}
      suggestions={tourColor === undefined ? QUICK_COLORS : [null, ...QUICK_COLORS]}
      itemWidth={sizes.touchTarget}
      value={value?.toUpperCase() ?? null}
      getLabel={(color) => (color === null ? 'The tour’s colour' : getColorName(color))}
      renderPreview={(color, isSelected) => (
        <Swatch
          color={color ?? tourColor ?? colors.raised}
          icon={color === null ? 'link-variant' : undefined}
          isSelected={isSelected}
        />
      )}
      onChange={onChange}
    />
  );
}

function Swatch(props: { color: string; icon?: IconName; isSelected: boolean }) {
  const { color, isSelected, icon = isSelected ? 'check' : undefined } = props;
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.disc, { backgroundColor: color }]}>
        {icon && <Icon name={icon} size={20} color={getGlyphColor(color)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.white },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
