import { ClearButton } from './ClearButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      role="searchbox"
      icon="magnify"
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <ClearButton label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
