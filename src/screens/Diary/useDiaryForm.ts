import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';

import { playHaptic } from '../../components/haptics';
import { storeDraft } from '../../db/diary';
import type { DiaryFields } from '../../domain/records';
import { diaryFieldsSchema, getFormErrors } from '../../domain/schemas';
import { sanitizeText } from '../../domain/text';
import { useDatabase } from '../../hooks/useDatabase';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWriteAction } from '../../hooks/useWriteAction';
import { discardDiaryDraft, saveDiaryEntry, type DiaryEditorData } from '../../services/diary';
import { deleteRecord, restoreRecord } from '../../services/edits';
import { showUndoSnackbar } from '../../stores/snackbarStore';

export type DraftStatus = 'none' | 'restored' | 'stored' | 'failed';

interface DiaryFormState {
  values: DiaryFields;
  textError?: string;
  draftStatus: DraftStatus;
  isSaving: boolean;
  updateValues: (changes: Partial<DiaryFields>) => void;
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
}

function validateFields(values: DiaryFields): Record<string, string> {
  if (values.text.trim() === '') return { text: 'Write a few words first.' };
  return getFormErrors(diaryFieldsSchema, values);
}

export function useDiaryForm(data: DiaryEditorData): DiaryFormState {
  const { target, entryId, baseFields, draftFields } = data;
  const database = useDatabase();
  const navigation = useNavigation();
  const [draftStatus, setDraftStatus] = useState<DraftStatus>(draftFields ? 'restored' : 'none');

  const saving = useWriteAction((fields: DiaryFields) => saveDiaryEntry(database, data, fields), {
    failureMessage: 'Couldn’t save this entry. Please try again.',
    runsOnce: true,
  });
  const deletion = useWriteAction(() => deleteRecord(database, 'diary', entryId), {
    failureMessage: 'Couldn’t delete this entry. Please try again.',
    runsOnce: true,
  });

  const form = useFormik<DiaryFields>({
    initialValues: draftFields ?? baseFields,
    validate: validateFields,
    async onSubmit(values) {
      if (await saving.run(values)) closeEditor();
    },
  });

  const isChanged = ({ date, text }: DiaryFields): boolean =>
    date !== baseFields.date || text !== baseFields.text;
  const allowLeave = useLeaveGuard(isChanged(form.values), () => persistDraft(baseFields));

  function closeEditor(): void {
    allowLeave();
    navigation.goBack();
  }

  // Not debounced: the database keeps the order of writes, and a kill then loses no keystroke.
  function persistDraft(values: DiaryFields): void {
    const write = isChanged(values)
      ? storeDraft(database, { target, ...values })
      : discardDiaryDraft(database, target);
    write.then(
      () => setDraftStatus(isChanged(values) ? 'stored' : 'none'),
      () => setDraftStatus('failed'),
    );
  }

  function updateValues(changes: Partial<DiaryFields>): void {
    // A keystroke during the closing transition would leave a draft of the saved entry behind.
    if (saving.isPending || !navigation.isFocused()) return;
    const { date, text } = { ...form.values, ...changes };
    const values = { date, text: sanitizeText(text) };
    void form.setValues(values);
    persistDraft(values);
  }

  function saveEntry(): Promise<void> {
    if (validateFields(form.values).text) playHaptic('error');
    return form.submitForm();
  }

  // The draft stays, so that Undo also brings back unsaved changes.
  async function deleteEntry(): Promise<void> {
    if (!(await deletion.run())) return;
    closeEditor();
    showUndoSnackbar('Entry deleted', () => restoreRecord(database, 'diary', entryId));
  }

  const isErrorVisible = form.submitCount > 0 || form.values.text.trim() !== '';
  return {
    values: form.values,
    textError: isErrorVisible ? validateFields(form.values).text : undefined,
    draftStatus,
    isSaving: saving.isPending,
    updateValues,
    saveEntry,
    deleteEntry,
  };
}
