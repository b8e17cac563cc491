import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import type { Course } from '@plant-safety/domain/training/course-schema';
import { canEditCourses, canReadTrainingProgress } from '@plant-safety/domain/training/training-permissions';
import { compareTrainingStatuses, hasValidPass, isTrainingDue } from '@plant-safety/domain/training/training-status';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import type { ListView } from '../../ui/records/use-record-list';
import { useImportAction } from '../imports/use-import-action';
import { openMyTrainingRecord } from './training-navigation';
import { CourseRow } from './training-rows';
import { useMyCourses } from './use-training';

export function CourseListScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const canEdit = canEditCourses(user);
  const importAction = useImportAction('courses');
  const statusByCourseId = new Map(useMyCourses().map((myCourse) => [myCourse.course.id, myCourse]));

  function createView(key: 'due' | 'passed', label: string): ListView<Course> {
    return {
      key,
      label,
      matches(course) {
        const status = statusByCourseId.get(course.id);
        return status !== undefined && isTrainingDue(status) === (key === 'due');
      },
    };
  }

  function compareCourses(first: Course, second: Course): number {
    const firstStatus = statusByCourseId.get(first.id);
    const secondStatus = statusByCourseId.get(second.id);
    if (firstStatus && secondStatus) return compareTrainingStatuses(firstStatus, secondStatus);
    if (firstStatus ?? secondStatus) return firstStatus ? -1 : 1;
    return compareNewestFirst(first, second);
  }

  function getSectionTitle(course: Course): string {
    const status = statusByCourseId.get(course.id);
    if (!status) return t('training.otherCourses');
    return t(hasValidPass(status) ? `training.states.${status.state}` : 'training.dueCourses');
  }

  return (
    <RecordListScreen
      title={t('training.title')}
      recordType="course"
      views={[
        { key: 'all', label: t('common.all'), matches: () => true },
        createView('due', t('training.dueCourses')),
        createView('passed', t('training.states.passed')),
      ]}
      menuItems={[
        { label: t('training.record.title'), icon: RECORD_ICONS.training_record, onPress: openMyTrainingRecord },
        canReadTrainingProgress(user) && {
          label: t('training.progress.title'),
          icon: ChartColumn,
          onPress: () => router.push('/training-progress'),
        },
        importAction,
      ]}
      compareRecords={compareCourses}
      getSectionTitle={getSectionTitle}
      searchPlaceholder={t('training.searchPlaceholder')}
      getSearchTexts={(course) => [course.title]}
      renderRow={(course) => <CourseRow course={course} status={statusByCourseId.get(course.id)} />}
      emptyIcon={RECORD_ICONS.course}
      emptyText={t(canEdit ? 'training.editorEmptyText' : 'training.emptyText')}
      createAction={canEdit && { label: t('training.editor.add'), onPress: () => router.push('/courses/new') }}
      emptyAction={importAction}
    />
  );
}
