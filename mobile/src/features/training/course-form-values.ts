import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Course } from '@plant-safety/domain/training/course-schema';
import { toNumberInput } from '../../ui/forms/text-field';

export interface CourseValues extends Pick<
  Course,
  'title' | 'materialUrl' | 'materialName' | 'questions' | 'assigneeIds' | 'dueOn'
> {
  materialText: string;
  passMark: string;
  classHours: string;
  validityMonths: string;
  version?: number;
}

const NEW_COURSE_VALUES: CourseValues = {
  title: '',
  materialText: '',
  materialUrl: null,
  materialName: null,
  questions: [],
  passMark: '80',
  assigneeIds: [],
  dueOn: null,
  classHours: '1',
  validityMonths: '12',
};

export function toCourseValues(course: Course | undefined): CourseValues {
  if (!course) return NEW_COURSE_VALUES;
  return {
    ...course,
    materialText: course.materialText ?? '',
    passMark: String(course.passMark),
    classHours: formatDecimal(course.classHours),
    validityMonths: String(course.validityMonths ?? ''),
  };
}

export function toCourseInput(values: CourseValues): unknown {
  return {
    ...values,
    materialText: values.materialText.trim() || null,
    passMark: toNumberInput(values.passMark),
    // Unlike undefined, null fails validation, so an empty field cannot keep the previous value unnoticed.
    classHours: toNumberInput(values.classHours) ?? null,
    validityMonths: toNumberInput(values.validityMonths) ?? null,
  };
}
