import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { FieldError } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getLegibleColor } from '../../config/colorMath';
import { colors, fonts, spacing } from '../../config/theme';
import { getDayLabel } from '../../domain/diary';
import type { DiaryEditorData } from '../../services/diary';
import { EditorStatus } from './EditorStatus';
import { useDiaryForm } from './useDiaryForm';

export function DiaryEditor({ title, data }: { title: string; data: DiaryEditorData }) {
  const { target, tour, place } = data;
  const form = useDiaryForm(data);
  const insets = useSafeAreaInsets();
  const { date, text } = form.values;
  const dayLabel = getDayLabel(tour, date);

  const deleteButton = 'entryId' in target && (
    <IconButton
      icon="trash-can-outline"
      label="Delete entry"
      color={colors.danger}
      onPress={form.deleteEntry}
    />
  );
  const footer = (
    <>
      {form.textError !== undefined && <FieldError message={form.textError} />}
      <Row>
        <EditorStatus text={text} draftStatus={form.draftStatus} />
        <Button
          label="Save"
          isLoading={form.isSaving}
          onPress={form.saveEntry}
          style={styles.save}
        />
      </Row>
    </>
  );

  return (
    // The footer's own bottom inset is covered by the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen
        title={title}
        subtitle={(place ?? tour).name}
        backIcon="close"
        headerAction={deleteButton}
        footer={footer}
        isScrollable={false}
      >
        <Row style={styles.dateRow}>
          <DateField
            label="Date"
            isLabelHidden
            value={date}
            onChange={(nextDate) => form.updateValues({ date: nextDate })}
            style={styles.fill}
          />
          {dayLabel !== null && (
            <View style={styles.day}>
              <Text variant="row" align="right" color={getLegibleColor(tour.color)}>
                {dayLabel}
              </Text>
            </View>
          )}
        </Row>
        {/* No maxLength, which would cut pasted text silently. */}
        <TextInput
          aria-label="Diary text"
          aria-invalid={form.textError !== undefined}
          multiline
          autoFocus={text === ''}
          placeholder={place ? 'What was it like here?' : 'What happened on this day?'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          keyboardAppearance="dark"
          value={text}
          onChangeText={(nextText) => form.updateValues({ text: nextText })}
          style={styles.input}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dateRow: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  day: { maxWidth: '40%', paddingHorizontal: spacing.xs },
  save: { minWidth: 120 },
  input: {
    flex: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 17,
    lineHeight: 26,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
