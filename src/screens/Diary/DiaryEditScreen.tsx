import { FormLoader } from '../../components/FormLoader';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import type { ScreenProps } from '../../navigation/routes';
import { loadDiaryEditorData } from '../../services/diary';
import { DiaryEditor } from './DiaryEditor';

export function DiaryEditScreen({ route: { params } }: ScreenProps<'DiaryEdit'>) {
  const title = 'entryId' in params ? 'Edit entry' : 'New entry';
  const query = useFormSnapshot((database) => loadDiaryEditorData(database, params));
  return (
    <FormLoader
      title={title}
      recordName="entry"
      query={query}
      renderForm={(data) => <DiaryEditor title={title} data={data} />}
    />
  );
}
