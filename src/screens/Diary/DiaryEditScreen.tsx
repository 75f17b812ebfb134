import { RecordFallback } from '../../components/RecordFallback';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import type { ScreenProps } from '../../navigation/routes';
import { loadDiaryEditorData } from '../../services/diary';
import { DiaryEditor } from './DiaryEditor';

export function DiaryEditScreen({ route: { params } }: ScreenProps<'DiaryEdit'>) {
  const title = 'entryId' in params ? 'Edit entry' : 'New entry';
  const query = useFormSnapshot((database) => loadDiaryEditorData(database, params));
  if (query.data) return <DiaryEditor title={title} data={query.data} />;
  return <RecordFallback title={title} backIcon="close" recordName="entry" queries={[query]} />;
}
