import type { Course } from '@plant-safety/domain/training/course-schema';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { RecordLoader } from '../../ui/records/record-loader';
import { Screen } from '../../ui/screens/screen';
import { EmptyState } from '../../ui/states/empty-state';
import { ErrorState, NotFoundState } from '../../ui/states/error-state';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { spacing } from '../../ui/theme';
import { QuizFooter } from './quiz-footer';
import { useMaterialFile } from './use-material-file';

function PdfMaterial({ courseId, materialUrl }: { courseId: string; materialUrl: string }): ReactElement {
  const t = useTranslate();
  const { PdfView } = useServices();
  const { uri, error, downloadAgain } = useMaterialFile(courseId, materialUrl, { shouldDownload: true });
  const [isUnreadable, setIsUnreadable] = useState(false);

  async function retryDownload(): Promise<void> {
    await downloadAgain();
    setIsUnreadable(false);
  }

  if (isUnreadable) {
    return (
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('training.material.unreadableTitle')}
        text={t('training.material.unreadableText')}
      >
        <Button variant="secondary" label={t('training.material.downloadAgain')} onPress={retryDownload} />
      </EmptyState>
    );
  }
  if (uri) return <PdfView uri={uri} onError={() => setIsUnreadable(true)} />;
  if (error) return <ErrorState error={error} onRetry={retryDownload} />;
  return (
    <Column style={{ paddingHorizontal: spacing.lg }}>
      <LoadingSkeleton />
    </Column>
  );
}

function CourseMaterial({ course }: { course: Course }): ReactElement {
  const { id, title, materialUrl } = course;
  return (
    <Screen title={title} isScrollable={false} footer={<QuizFooter course={course} navigate={router.replace} />}>
      {materialUrl ? <PdfMaterial key={materialUrl} courseId={id} materialUrl={materialUrl} /> : <NotFoundState />}
    </Screen>
  );
}

export function CourseMaterialScreen({ courseId }: { courseId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="course" recordId={courseId} title={t('training.material.title')}>
      {(course) => <CourseMaterial course={course} />}
    </RecordLoader>
  );
}
