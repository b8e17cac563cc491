import { randomUUID } from 'node:crypto';
import {
  courseSchema,
  MAX_QUESTION_COUNT,
  MIN_OPTION_COUNT,
  questionInputSchema,
  type Course,
  type QuestionInput,
} from '@plant-safety/domain/training/course-schema';
import { createCourse, reviseCourse } from '@plant-safety/domain/training/course-transitions';
import { listCoursesWithAnswers } from '../../training/course-repository';
import { mapInBatches } from '../batch-iterator';
import { createNameIndex, getMatchKey, type NameIndex } from '../matching/name-index';
import { upsertCourses, type CourseWithAnswers } from '../record-writers';
import { parseNumber } from '../tables/cell-parsers';
import type { ImportColumn, ImportColumns } from '../tables/header-matcher';
import type { ImportRow } from '../tables/import-row';
import { createDuplicateCheck, GROUP_BATCH_SIZE, groupRows, readGroupValue, type RowGroup } from '../tables/row-groups';
import { createPlan, getAction, type PlannedRecord } from './import-plan';
import type { ImportContext, Importer, ImportPlan } from './importer-types';

const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'] as const;
const DEFAULT_PASS_MARK = 80;

function createOptionColumn(letter: string): ImportColumn {
  return { getHeader: (t) => t('imports.columns.option', { letter }), aliases: [`${letter}选项`, letter] };
}

const COLUMNS = {
  course: {
    getHeader: (t) => t('training.course'),
    aliases: ['Course title', 'Course name', '课程名称'],
    isRequired: true,
  },
  question: { getHeader: (t) => t('imports.columns.question'), aliases: ['题干', '试题', '问题'], isRequired: true },
  answer: { getHeader: (t) => t('imports.columns.answer'), aliases: ['答案'], isRequired: true },
  optionA: { ...createOptionColumn('A'), isRequired: true },
  optionB: { ...createOptionColumn('B'), isRequired: true },
  optionC: createOptionColumn('C'),
  optionD: createOptionColumn('D'),
  optionE: createOptionColumn('E'),
  optionF: createOptionColumn('F'),
  optionG: createOptionColumn('G'),
  optionH: createOptionColumn('H'),
  passMark: { getHeader: (t) => t('training.passMark'), aliases: ['及格分数', '合格分数'] },
} satisfies ImportColumns;

type Column = keyof typeof COLUMNS;

/** A digit is refused, because it could be an option's text, its number or its index. */
function parseAnswer(text: string, options: string[]): number | undefined {
  const key = getMatchKey(text);
  if (/^\d$/.test(key)) return undefined;
  const letterIndex = OPTION_LETTERS.slice(0, options.length).findIndex((letter) => getMatchKey(letter) === key);
  const textIndex = options.findIndex((option) => getMatchKey(option) === key);
  return [letterIndex, options.indexOf(text), textIndex].find((index) => index !== -1);
}

function parsePassMark(text: string): number | undefined {
  return courseSchema.shape.passMark.safeParse(parseNumber(text)).data;
}

/** An empty cell before the last option is an error, since omitting it would shift the letters. */
function readOptions(row: ImportRow<Column>): string[] {
  const columns = OPTION_LETTERS.map((letter): Column => `option${letter}`);
  const optionCount = Math.max(MIN_OPTION_COUNT, columns.findLastIndex((column) => row.readText(column)) + 1);
  const options: string[] = [];
  for (const column of columns.slice(0, optionCount)) {
    const option = row.readRequiredText(column, questionInputSchema.shape.options.element) ?? '';
    if (options.includes(option)) row.addError(column, 'duplicate_option');
    options.push(option);
  }
  return options;
}

function readQuestions(group: RowGroup<Column>): QuestionInput[] {
  const checkDuplicate = createDuplicateCheck<Column>('question');
  return group.flatMap((row) => {
    const text = row.readRequiredText('question', questionInputSchema.shape.text);
    const options = readOptions(row);
    const answer =
      row.readValue('answer', (cell) => parseAnswer(cell, options), 'invalid_answer') ??
      row.addError('answer', 'required');
    checkDuplicate(row, JSON.stringify([text, options]));
    return text === undefined || answer === undefined ? [] : { text, options, answer };
  });
}

function planCourse(
  context: ImportContext,
  group: RowGroup<Column>,
  findCourses: NameIndex<Course>,
): PlannedRecord<CourseWithAnswers> | undefined {
  const title = group[0].readRequiredText('course', courseSchema.shape.title);
  if (!title) return undefined;
  const excessRow = group[MAX_QUESTION_COUNT];
  if (excessRow) return excessRow.addError('question', 'too_many_items', { limit: MAX_QUESTION_COUNT });
  const [stored, otherMatch] = findCourses(title);
  if (otherMatch) return group[0].addError('course', 'ambiguous_record');

  const questions = readQuestions(group);
  const passMark = readGroupValue(group, 'passMark', (row) =>
    row.readValue('passMark', parsePassMark, 'invalid_pass_mark'),
  );
  const fields = { questions, passMark: passMark ?? stored?.passMark ?? DEFAULT_PASS_MARK };
  const questionKeys = new Set(questions.map(({ text }) => getMatchKey(text)));
  const removedItemCount = stored?.questions.filter(({ text }) => !questionKeys.has(getMatchKey(text))).length;
  const course = stored
    ? reviseCourse(stored, fields)
    : createCourse({ id: randomUUID(), title, assigneeIds: [], ...fields }, context);
  return {
    record: { ...course, questions },
    change: { action: getAction(stored, fields), name: title, itemCount: questions.length, removedItemCount },
  };
}

async function planImport(context: ImportContext, rows: ImportRow<Column>[]): Promise<ImportPlan> {
  const groups = groupRows(rows, ['course']);
  const findCourses = createNameIndex(await listCoursesWithAnswers(context.transaction), ({ title }) => title);
  const plannedCourses = await mapInBatches(
    groups,
    (group) => planCourse(context, group, findCourses),
    GROUP_BATCH_SIZE,
  );
  return createPlan(plannedCourses, (courses) => upsertCourses(context.transaction, courses));
}

export const courseImporter: Importer<Column> = {
  table: 'courses',
  columns: COLUMNS,
  planImport,
  listExampleRows: (t) => [
    {
      course: t('imports.examples.course'),
      question: t('imports.examples.question'),
      answer: 'A',
      optionA: t('time.minutes', { minutes: 30 }),
      optionB: t('time.hours', { hours: 2 }),
      optionC: t('time.hours', { hours: 8 }),
      passMark: DEFAULT_PASS_MARK,
    },
  ],
};
