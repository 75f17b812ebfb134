import { SYMBOL_GROUPS } from '../../config/symbolGroups';
import { getSymbolLabel, SUGGESTED_SYMBOLS } from '../../config/symbols';
import { colors } from '../../config/theme';
import { SymbolTile } from '../IconTile';
import { QuickPicker } from './QuickPicker';

const GROUPS = SYMBOL_GROUPS.map(({ title, labels }) => ({
  title,
  items: Object.entries(labels).map(([value, label]) => ({ value, label })),
}));

interface SymbolPickerProps {
  value: string;
  onChange: (symbol: string) => void;
  /** Fills the selected symbol's tile. */
  color: string;
  /** Offered first, for example the default symbol of the record's type. */
  suggestions?: string[];
}

export function SymbolPicker({ value, onChange, color, suggestions = [] }: SymbolPickerProps) {
  return (
    <QuickPicker
      label="Symbol"
      catalogName="symbols"
      groups={GROUPS}
      suggestions={[...suggestions, ...SUGGESTED_SYMBOLS]}
      itemWidth={55}
      value={value}
      getLabel={(symbol) => `${getSymbolLabel(symbol)} symbol`}
      renderPreview={(symbol, isSelected) => (
        <SymbolTile
          symbol={symbol}
          size={50}
          color={isSelected ? color : colors.textSecondary}
          variant={isSelected ? 'solid' : 'tinted'}
        />
      )}
      onChange={onChange}
    />
  );
}
