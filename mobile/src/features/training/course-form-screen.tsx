import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import { courseFormSchema, type Course } from '@plant-safety/domain/training/course-schema';
import { canEditCourses } from '@plant-safety/domain/training/training-permissions';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { useSaveRecord } from '../../session/use-save-record';
import { DateField } from '../../ui/forms/date-time-fields';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { NumberField, TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Column, Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { ErrorState } from '../../ui/states/error-state';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { showSuccessToast } from '../../ui/toast';
import { AssigneeField } from './assignee-field';
import { toCourseInput, toCourseValues } from './course-form-values';
import { PdfField } from './pdf-field';
import { QuestionListField } from './question-list-field';

function CourseForm({ title, course }: { title: string; course?: Course }): ReactElement {
  const t = useTranslate();
  const saveCourse = useSaveRecord('course', course);
  const { form, controller } = useSchemaForm({
    defaultValues: toCourseValues(course),
    schema: courseFormSchema,
    toInput: toCourseInput,
    draftKey: `course:${course?.id ?? 'new'}`,
    async onSubmit(input) {
      await saveCourse(input);
      goBack();
      showSuccessToast(t('common.saved'));
    },
  });
  return (
    <FormScreen title={title} controller={controller}>
      <form.Field name="title">
        {(field) => <TextField label={t('training.editor.courseTitle')} {...bindField(field)} />}
      </form.Field>
      <Section title={t('training.material.title')}>
        <form.Field name="materialText">
          {(field) => (
            <TextField
              label={t('training.editor.materialText')}
              hint={t('common.optional')}
              placeholder={t('training.editor.materialPlaceholder')}
              multiline
              {...bindField(field)}
            />
          )}
        </form.Field>
        <form.Field name="materialUrl">
          {(urlField) => (
            <form.Field name="materialName">
              {(nameField) => <PdfField url={bindField(urlField)} name={bindField(nameField)} />}
            </form.Field>
          )}
        </form.Field>
      </Section>
      <Section title={t('training.editor.quiz')}>
        <form.Field name="questions">{(field) => <QuestionListField {...bindField(field)} />}</form.Field>
        <Row gap="md" align="flex-start">
          <Column fill>
            <form.Field name="passMark">
              {(field) => (
                <NumberField label={t('training.passMark')} unit="%" keyboardType="number-pad" {...bindField(field)} />
              )}
            </form.Field>
          </Column>
          <Column fill>
            <form.Field name="classHours">
              {(field) => <NumberField label={t('training.classHours')} {...bindField(field)} />}
            </form.Field>
          </Column>
        </Row>
      </Section>
      <Section title={t('training.editor.assignment')}>
        <form.Field name="assigneeIds">{(field) => <AssigneeField {...bindField(field)} />}</form.Field>
        <form.Field name="dueOn">
          {(field) => <DateField label={t('training.editor.dueOn')} isOptional {...bindField(field)} />}
        </form.Field>
        <form.Field name="validityMonths">
          {(field) => (
            <NumberField
              label={t('training.editor.validity')}
              hint={t('common.optional')}
              placeholder={t('training.result.noExpiry')}
              unit={t('training.editor.months')}
              keyboardType="number-pad"
              {...bindField(field)}
            />
          )}
        </form.Field>
      </Section>
    </FormScreen>
  );
}

/** Reads the course from the server, because the stored one has no answers. */
function ExistingCourseForm({ title, courseId }: { title: string; courseId: string }): ReactElement {
  const { data, error, isFetchedAfterMount, refetch } = useOnlineQuery<Course>(getRecordPath('course', courseId));
  if (data && isFetchedAfterMount) return <CourseForm title={title} course={data} />;
  return (
    <Screen title={title} headerKind="close">
      {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingSkeleton />}
    </Screen>
  );
}

export function CourseFormScreen({ courseId }: { courseId?: string }): ReactElement {
  const t = useTranslate();
  const title = t(courseId ? 'training.editor.edit' : 'training.editor.add');
  return (
    <RoleGuard title={title} isAllowed={canEditCourses}>
      {courseId ? <ExistingCourseForm title={title} courseId={courseId} /> : <CourseForm title={title} />}
    </RoleGuard>
  );
}
