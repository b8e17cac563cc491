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
  /** The number of submissions that have failed. */
  failureCount: number;
  /** A `stale` draft is based on an earlier `version` of its record, so the server rejects it. */
  draftStatus: 'none' | 'restored' | 'stale';
  /** True from the start of `onSubmit` until it fails, so that it can navigate away without a confirmation. */
  isSaved(): boolean;
  discardDraft(): void;
  /** Replaces the draft with the current `defaultValues`. */
  resetValues(): void;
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

function getVersion(values: object): unknown {
  return 'version' in values ? values.version : undefined;
}

function getDraftStatus(draft: object | undefined, defaultValues: object): FormController['draftStatus'] {
  if (!draft) return 'none';
  return getVersion(draft) === getVersion(defaultValues) ? 'restored' : 'stale';
}

/** Validates at the first submission and at each later change. A failure never clears the values. */
export function useSchemaForm<Values extends object, Input>(
  options: SchemaFormOptions<Values, Input>,
): { form: FormApi<Values>; controller: FormController } {
  const { schema, toInput = (values: Values): unknown => values, draftKey, fieldsByErrorCode = {}, onSubmit } = options;
  const t = useTranslate();
  const language = useAccount((account) => account.language);
  const drafts = use(SessionContext)?.drafts;
  const [draft, setDraft] = useState(() => (draftKey ? drafts?.findDraft<Partial<Values>>(draftKey) : undefined));
  const [initialValues, setInitialValues] = useState<Values>({ ...options.defaultValues, ...draft });
  const [failureCount, setFailureCount] = useState(0);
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

  function resetValues(): void {
    setDraft(undefined);
    setInitialValues(options.defaultValues);
    form.reset(options.defaultValues);
    discardDraft();
  }

  const submission = useAction(async () => {
    rejectionRef.current = null;
    await form.handleSubmit();
    const { values } = form.state;
    const result = schema.safeParse(toInput(values));
    if (!result.success) {
      setFailureCount((count) => count + 1);
      return showErrorToast(t('validation.checkFields'));
    }
    try {
      isSavedRef.current = true;
      await onSubmit(result.data);
      discardDraft();
    } catch (error) {
      isSavedRef.current = false;
      const messages = getErrorMessages(error, fieldsByErrorCode, language);
      rejectionRef.current = { values, messages };
      await form.validate('change');
      setFailureCount((count) => count + 1);
      if (!Object.keys(messages).some((fieldName) => fieldName in values)) throw error;
    }
  });

  const controller = {
    submit: submission.run,
    isSubmitting: submission.isRunning,
    hasChanges: hasEdits || draft !== undefined,
    failureCount,
    draftStatus: getDraftStatus(draft, options.defaultValues),
    isSaved: () => isSavedRef.current,
    discardDraft,
    resetValues,
  };
  return { form, controller };
}
