import type { IconName } from '../config/icons';
import { spacing } from '../config/theme';
import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './Row';

interface ChoiceChipsProps<Value extends string> {
  label: string;
  options: Record<Value, { label: string; icon?: IconName }>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled form field that selects one of a few options. */
export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <Field label={label} style={{ gap: spacing.xs }}>
      <Row role="radiogroup" aria-label={label} isWrapping gap={spacing.sm}>
        {(Object.keys(options) as Value[]).map((optionValue) => (
          <Chip
            key={optionValue}
            role="radio"
            label={options[optionValue].label}
            icon={options[optionValue].icon}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </Row>
    </Field>
  );
}
