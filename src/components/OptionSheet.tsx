import { View } from 'react-native';

import { colors } from '../config/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface BaseProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive' | 'isDisabled'
> {
  onPress: () => void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: BaseProps & { actions: SheetAction[] }) {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface OptionSheetProps<Value> extends BaseProps {
  options: readonly ({ value: Value; label: string } & Pick<ListRowProps, 'subtitle' | 'icon'>)[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Selects one option, then closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            trailing={option.value === value && <Icon name="check" color={colors.primary} />}
            hasHaptic
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
