import { z } from 'zod';
import {
  createFields,
  createIssueOptions,
  createTextSchema,
  fileUrlSchema,
  idListSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  versionFields,
} from '../records/field-schemas';
import { listFilterSchema } from '../records/list-schemas';

export const MAX_QUESTION_COUNT = 100;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 8;
export const MATERIAL_CONTENT_TYPE = 'application/pdf';
const MAX_MATERIAL_LENGTH = 20_000;
const MAX_FILE_NAME_LENGTH = 255;
const MAX_QUESTION_LENGTH = 500;
const MAX_OPTION_LENGTH = 200;
const MAX_CLASS_HOURS = 200;
// A pass that is valid for one month would be due again on the day it is earned.
const MIN_VALIDITY_MONTHS = 2;
const MAX_VALIDITY_MONTHS = 120;

const questionSchema = z.object({
  text: createTextSchema(MAX_QUESTION_LENGTH).min(1),
  options: z.array(createTextSchema(MAX_OPTION_LENGTH).min(1)).min(MIN_OPTION_COUNT).max(MAX_OPTION_COUNT),
  /** The index of the correct option. Present only when an editor requests a single course. */
  answer: z.int().optional(),
});

export const questionInputSchema = questionSchema
  .extend({ answer: z.int() })
  .refine(
    ({ options, answer }) => answer >= 0 && answer < options.length,
    createIssueOptions('answer_required', 'answer is not an index of options', ['answer']),
  )
  .refine(
    ({ options }) => options.every((option, index) => option === '' || options.indexOf(option) === index),
    createIssueOptions('duplicate_option', 'options contains duplicates', ['options']),
  );

export const courseSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  title: nameSchema,
  materialText: createTextSchema(MAX_MATERIAL_LENGTH).nullable(),
  materialUrl: fileUrlSchema.nullable(),
  /** The file name of the PDF at `materialUrl`. */
  materialName: createTextSchema(MAX_FILE_NAME_LENGTH).nullable(),
  questions: z.array(questionSchema),
  /** Increments when a question's text or options change. */
  quizVersion: z.int(),
  passMark: z.int().min(1).max(100),
  assigneeIds: idListSchema,
  dueOn: localDateSchema.nullable(),
  classHours: z.number().min(0).max(MAX_CLASS_HOURS),
  /** Null when a pass never expires. */
  validityMonths: z.int().min(MIN_VALIDITY_MONTHS).max(MAX_VALIDITY_MONTHS).nullable(),
  remindedAt: instantSchema.nullable(),
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const optionalFieldsSchema = courseSchema
  .pick({
    materialText: true,
    materialUrl: true,
    materialName: true,
    dueOn: true,
    classHours: true,
    validityMonths: true,
  })
  .partial();

const editableFieldsSchema = courseSchema.pick({ title: true, passMark: true, assigneeIds: true }).extend({
  ...optionalFieldsSchema.shape,
  questions: z.array(questionInputSchema).min(1).max(MAX_QUESTION_COUNT),
});

export const courseInputSchema = editableFieldsSchema.extend(createFields);
/** Every editable field, as the editor sends them for both a create and an update. */
export const courseFormSchema = editableFieldsSchema.extend(versionFields);
export const courseUpdateSchema = courseFormSchema.partial();
export const courseFilterSchema = listFilterSchema.extend({ assigneeId: idSchema.optional() });

export type Question = z.infer<typeof questionSchema>;
export type QuestionInput = z.infer<typeof questionInputSchema>;
export type Course = z.infer<typeof courseSchema>;
export type CourseInput = z.infer<typeof courseInputSchema>;
export type CourseUpdate = z.infer<typeof courseUpdateSchema>;
export type CourseFilter = z.infer<typeof courseFilterSchema>;
