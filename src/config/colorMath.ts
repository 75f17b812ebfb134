import { colors } from './theme';

const MIN_TEXT_CONTRAST_RATIO = 4.5;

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

function mixWithWhite(hexColor: string, whiteFraction: number): string {
  const digits = parseChannels(hexColor).map((channel) =>
    Math.round(channel + (255 - channel) * whiteFraction)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}

/** `hexColor`, lightened only as far as is needed to read as text on the app's surfaces. */
export function getLegibleColor(hexColor: string): string {
  let color = hexColor;
  while (getContrastRatio(color, colors.raised) < MIN_TEXT_CONTRAST_RATIO) {
    color = mixWithWhite(color, 0.1);
  }
  return color;
}

export function applyAlpha(hexColor: string, alpha: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${alpha})`;
}
