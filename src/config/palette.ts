interface NamedColor {
  name: string;
  value: string;
}

export const COLOR_GROUPS: { title: string; colors: NamedColor[] }[] = [
  {
    title: 'Reds and pinks',
    colors: [
      { name: 'Red', value: '#EF4444' },
      { name: 'Coral', value: '#F87171' },
      { name: 'Rose', value: '#FB7185' },
      { name: 'Raspberry', value: '#E11D48' },
      { name: 'Pink', value: '#F472B6' },
      { name: 'Blossom', value: '#FBCFE8' },
      { name: 'Fuchsia', value: '#E879F9' },
      { name: 'Magenta', value: '#DB2777' },
    ],
  },
  {
    title: 'Oranges and yellows',
    colors: [
      { name: 'Orange', value: '#FB923C' },
      { name: 'Tangerine', value: '#F97316' },
      { name: 'Rust', value: '#CF4F1A' },
      { name: 'Peach', value: '#FDBA74' },
      { name: 'Amber', value: '#F59E0B' },
      { name: 'Yellow', value: '#FACC15' },
      { name: 'Lemon', value: '#FEF08A' },
      { name: 'Mustard', value: '#CA8A04' },
    ],
  },
  {
    title: 'Greens',
    colors: [
      { name: 'Green', value: '#4ADE80' },
      { name: 'Lime', value: '#A3E635' },
      { name: 'Olive', value: '#84A32B' },
      { name: 'Forest', value: '#16A34A' },
      { name: 'Emerald', value: '#10B981' },
      { name: 'Mint', value: '#A7F3D0' },
      { name: 'Turquoise', value: '#2DD4BF' },
      { name: 'Teal', value: '#0D9488' },
    ],
  },
  {
    title: 'Blues and purples',
    colors: [
      { name: 'Blue', value: '#38BDF8' },
      { name: 'Ice', value: '#BAE6FD' },
      { name: 'Ocean', value: '#0284C7' },
      { name: 'Cobalt', value: '#3B82F6' },
      { name: 'Indigo', value: '#6366F1' },
      { name: 'Violet', value: '#A78BFA' },
      { name: 'Lavender', value: '#DDD6FE' },
      { name: 'Purple', value: '#A855F7' },
    ],
  },
  {
    title: 'Earth and stone',
    colors: [
      { name: 'Sand', value: '#E7CFA3' },
      { name: 'Caramel', value: '#C8915A' },
      { name: 'Brown', value: '#9A6542' },
      { name: 'Sage', value: '#9CAF88' },
      { name: 'Stone', value: '#A8A29E' },
      { name: 'Slate', value: '#64748B' },
      { name: 'Silver', value: '#CBD5E1' },
      { name: 'Snow', value: '#F8FAFC' },
    ],
  },
];

const NAMED_COLORS = COLOR_GROUPS.flatMap((group) => group.colors);

/** One colour per hue, far enough apart to tell routes from each other on a map. */
export const QUICK_COLORS = ['Red', 'Orange', 'Yellow', 'Green', 'Blue', 'Violet', 'Pink'].flatMap(
  (name) => NAMED_COLORS.filter((color) => color.name === name).map((color) => color.value),
);

export const DEFAULT_TOUR_COLOR = '#FB923C';

/** A colour outside the catalogue is named by its hex value. */
export function getColorName(hexColor: string): string {
  const value = hexColor.toUpperCase();
  return NAMED_COLORS.find((color) => color.value === value)?.name ?? value;
}
