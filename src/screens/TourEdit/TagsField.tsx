import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { playHaptic } from '../../components/haptics';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import { getFormErrors, tourFieldsSchema } from '../../domain/schemas';
import { addTags, suggestTags } from '../../domain/tags';

const MAX_SUGGESTION_COUNT = 12;
const tagsSchema = tourFieldsSchema.pick(['tags']);

interface TagsProps {
  tags: string[];
  /** The tags of all tours, most used first. */
  knownTags: string[];
  onChange: (tags: string[]) => void;
}

export function TagsField(props: TagsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Field label="Tags" style={styles.field}>
      <Row isWrapping gap={spacing.sm}>
        {props.tags.map((tag, index) => (
          <Chip
            key={`${index}-${tag}`}
            label={tag}
            aria-label={`Remove tag ${tag}`}
            trailingIcon="close"
            onPress={() => props.onChange(props.tags.filter((other) => other !== tag))}
          />
        ))}
        <Chip label="Add" aria-label="Add a tag" icon="plus" onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && <AddTagSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}

function AddTagSheet({ tags, knownTags, onChange, onClose }: TagsProps & { onClose: () => void }) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const suggestions = suggestTags(tags, text, knownTags).slice(0, MAX_SUGGESTION_COUNT);

  function commitTags(nextTags: string[]): void {
    const nextError = getFormErrors(tagsSchema, { tags: nextTags }).tags;
    setError(nextError);
    if (nextError) return playHaptic('error');
    onChange(nextTags);
    onClose();
  }
  const commitText = (): void => commitTags(addTags(tags, text, knownTags));

  return (
    <Sheet
      isOpen
      title="Add a tag"
      onClose={onClose}
      footer={<Button label="Add tag" isDisabled={text.trim() === ''} onPress={commitText} />}
    >
      <TextField
        label="Tag"
        isLabelHidden
        icon="tag-outline"
        placeholder="summer, with friends"
        hint="Separate several tags with commas."
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={commitText}
      />
      {suggestions.length > 0 && (
        <Field label="From your other tours" style={[styles.field, styles.suggestions]}>
          <Row isWrapping gap={spacing.sm}>
            {suggestions.map((tag) => (
              <Chip key={tag} label={tag} icon="plus" onPress={() => commitTags([...tags, tag])} />
            ))}
          </Row>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suggestions: { marginTop: spacing.sm },
});
