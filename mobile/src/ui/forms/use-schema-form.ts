import {
  revalidateLogic,
  useForm,
  useStore,
  type FormValidateFn,
  type ReactFormExtendedApi,
} from '@tanstack/react-form';
import { use, useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { useAccount, useTranslate } from '../../session/use-account';
import { SessionContext } from '../../session/use-session';
import { showErrorToast } from '../toast';
import { useAction } from '../use-action';
import { getErrorMessages, getSchemaMessages, type FieldMessages } from './validation-messages';

export type FormApi<Values> = ReactFormExtendedApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  FormValidateFn<Values>,
  undefined,
  undefined,
  unknown
>;

/** The part of a form that `FormScreen` and `FormSheet` use. */
export interface FormController {
  submit(): Promise<void>;
  isSubmitting: boolean;
  hasChanges: boolean;
  /** True from the start of `onSubmit` until it fails, so that it can navigate away without a confirmation. */
  isSaved(): boolean;
  discardDraft(): void;
}

interface SchemaFormOptions<Values, Input> {
  defaultValues: Values;
  /** The schema that the server also uses. The paths of its issues must be field names. */
  schema: ZodType<Input>;
  /** Converts the field values to the schema's input, such as typed text to numbers. */
  toInput?(values: Values): unknown;
  /** The key under which the values survive an app restart. */
  draftKey?: string;
  /** Shows an error that has no `details` at a field, such as `{ duplicate_tag: 'tag' }`. Other errors are toasts. */
  fieldsByErrorCode?: Record<string, keyof Values & string>;
  onSubmit(input: Input): Promise<unknown>;
}

/** Validates at the first submission and at each later change. A failure never clears the values. */
export function useSchemaForm<Values extends object, Input>(
  options: SchemaFormOptions<Values, Input>,
): { form: FormApi<Values>; controller: FormController } {
  const { schema, toInput = (values: Values): unknown => values, draftKey, fieldsByErrorCode = {}, onSubmit } = options;
  const t = useTranslate();
  const language = useAccount((account) => account.language);
  const drafts = use(SessionContext)?.drafts;
  const [draft] = useState(() => (draftKey ? drafts?.findDraft<Partial<Values>>(draftKey) : undefined));
  const [initialValues] = useState<Values>({ ...options.defaultValues, ...draft });
  const isSavedRef = useRef(false);
  const rejectionRef = useRef<{ values: Values; messages: FieldMessages }>(null);

  const validateValues: FormValidateFn<Values> = ({ value }) => {
    const rejectionMessages = rejectionRef.current?.values === value ? rejectionRef.current.messages : {};
    const fields = { ...rejectionMessages, ...getSchemaMessages(schema, toInput(value), language) };
    return Object.keys(fields).length > 0 ? { fields } : undefined;
  };

  const form: FormApi<Values> = useForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validateValues },
  });
  const hasEdits = useStore(form.store, ({ values }) => JSON.stringify(values) !== JSON.stringify(initialValues));

  useEffect(() => {
    if (!draftKey) return undefined;
    let savedValues = form.state.values;
    const subscription = form.store.subscribe(({ values }) => {
      if (values !== savedValues && !isSavedRef.current) void drafts?.saveDraft(draftKey, values);
      savedValues = values;
    });
    return () => subscription.unsubscribe();
  }, [form, drafts, draftKey]);

  function discardDraft(): void {
    if (draftKey) void drafts?.deleteDraft(draftKey);
  }

  const submission = useAction(async () => {
    rejectionRef.current = null;
    await form.handleSubmit();
    const { values } = form.state;
    const result = schema.safeParse(toInput(values));
    if (!result.success) return showErrorToast(t('validation.checkFields'));
    try {
      isSavedRef.current = true;
      await onSubmit(result.data);
      discardDraft();
    } catch (error) {
      isSavedRef.current = false;
      const messages = getErrorMessages(error, fieldsByErrorCode, language);
      rejectionRef.current = { values, messages };
      await form.validate('change');
      if (!Object.keys(messages).some((fieldName) => fieldName in values)) throw error;
    }
  });

  const controller = {
    submit: submission.run,
    isSubmitting: submission.isRunning,
    hasChanges: hasEdits || draft !== undefined,
    isSaved: () => isSavedRef.current,
    discardDraft,
  };
  return { form, controller };
}
