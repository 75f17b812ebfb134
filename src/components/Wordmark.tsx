import { colors, fonts } from '../config/theme';
import { Text } from './Text';

export function Wordmark({ size = 30 }: { size?: number }) {
  const style = {
    fontFamily: fonts.extraBold,
    fontSize: size,
    lineHeight: size * 1.25,
    letterSpacing: size * -0.05,
  };
  return (
    <Text role="heading" aria-label="Wendlog" allowFontScaling={false} style={style}>
      wendlog
      <Text allowFontScaling={false} color={colors.highlight} style={style}>
        .
      </Text>
    </Text>
  );
}
