import { colors } from './theme';

/** Reads `#RGB` and `#RRGGBB`, in either case. */
function parseChannels(hexColor: string): [number, number, number] {
  const digits = hexColor.slice(1);
  const value = parseInt(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits, 16);
  return [(value >> 16) & 255, (value >> 8) & 255, value & 255];
}

function linearizeChannel(channel: number): number {
  const ratio = channel / 255;
  return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  const [red, green, blue] = parseChannels(hexColor);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Dark or white, whichever has more contrast on `fillColor`. */
export function getGlyphColor(fillColor: string): string {
  const isDarkBetter =
    getContrastRatio(fillColor, colors.onAccent) >= getContrastRatio(fillColor, colors.white);
  return isDarkBetter ? colors.onAccent : colors.white;
}

/** `hexColor` where it is legible as text on the app's surfaces, else the secondary text colour. */
export function getLegibleColor(hexColor: string): string {
  return getContrastRatio(hexColor, colors.raised) >= 4.5 ? hexColor : colors.textSecondary;
}

export function applyAlpha(hexColor: string, alpha: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${alpha})`;
}
