import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import type { GasTest } from '@plant-safety/domain/permits/gas-test-schema';
import { requiresGasTest, type GasTestScope } from '@plant-safety/domain/permits/gas-test-status';
import { listSubmissionErrors, type PlantDirectory } from '@plant-safety/domain/permits/permit-approvers';
import { deriveGrade } from '@plant-safety/domain/permits/permit-grade';
import type { PermitGroup } from '@plant-safety/domain/permits/permit-group';
import { permitInputSchema } from '@plant-safety/domain/permits/permit-inputs';
import { createIssueOptions } from '@plant-safety/domain/records/field-schemas';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import type { Clock } from '@plant-safety/domain/time/instant';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useServices } from '../../../services/services-context';
import { useTranslate } from '../../../session/use-account';
import { usePlant, useStoredRecords } from '../../../session/use-records';
import { useSaveRecord } from '../../../session/use-save-record';
import { useSession } from '../../../session/use-session';
import { toNumberInput } from '../../../ui/forms/text-field';
import { useSchemaForm, type FormApi, type FormController } from '../../../ui/forms/use-schema-form';
import { playHaptic } from '../../../ui/haptics';
import { goBack } from '../../../ui/navigation';
import { showSuccessToast } from '../../../ui/toast';
import { createGasTestFormSchema, hasGasReading, toGasTestInput } from '../gas-tests/gas-test-values';
import { getApproverIds, listRequestedTypes, type PermitValues } from './permit-values';

export type SaveMode = 'draft' | 'submission';

export interface PermitFormOptions {
  defaultValues: PermitValues;
  /** The key under which unsent values survive an app restart. */
  draftKey: string;
  /** The saved draft that the form edits. */
  draftGroup?: PermitGroup;
}

export interface PermitFormState {
  form: FormApi<PermitValues>;
  controller: FormController;
  values: PermitValues;
  directory: PlantDirectory;
  /** A saved draft keeps its type and its link. */
  isSavedDraft: boolean;
  /** Empty when the type needs no gas test. */
  gasTestScopes: GasTestScope[];
  /** Applies to the next validation and save. */
  setSaveMode(mode: SaveMode): void;
  /** The top-level fields that have an error. */
  listInvalidFields(): string[];
}

/** Adds the server's submission rules, so that each error shows at its step. */
function createPermitFormSchema(
  requesterId: string,
  directory: PlantDirectory,
  clock: Clock,
  gasTests: GasTest[],
): typeof permitInputSchema {
  return permitInputSchema.superRefine((input, context) => {
    const addError = (code: string, path: string): void =>
      context.addIssue({ code: 'custom', ...createIssueOptions(code, `${path}: ${code}`, [path]) });
    const { type, insideVessel, gasTest, attendantId = null, workers = [] } = input;
    const gasTestFormSchema = createGasTestFormSchema([{ type: insideVessel ? 'confined_space' : type, gasTests }]);
    if (gasTest && !gasTestFormSchema.safeParse(gasTest).success) addError('gas_test_incomplete', 'gasTest');
    if (!input.submit) return;
    if (input.endAt <= clock.getTime()) addError('window_ended', 'endAt');
    const scope = { ...input, ...deriveGrade(input, directory.plant), requesterId, attendantId, workers };
    for (const { code, path } of listSubmissionErrors(scope, directory)) addError(code, path);
  });
}

export function usePermitForm({ defaultValues, draftKey, draftGroup }: PermitFormOptions): PermitFormState {
  const t = useTranslate();
  const { clock, userId } = useSession();
  const directory = { plant: usePlant(), users: useStoredRecords('user') };
  const savePermit = useSaveRecord('permit', draftGroup?.permit);
  const [id] = useState(useServices().generateId);
  const saveModeRef = useRef<SaveMode>('submission');
  const gasTests = draftGroup?.permit.gasTests ?? [];
  const schema = createPermitFormSchema(userId, directory, clock, gasTests);

  function toInput(values: PermitValues): object {
    const types = listRequestedTypes(values);
    const hasGasTest = types.some(requiresGasTest) && hasGasReading(values.gasTest);
    return {
      ...values,
      id,
      insideVessel: types.length > 1,
      heightMeters: values.type === 'work_at_height' ? toNumberInput(values.heightMeters) : null,
      loadTonnes: values.type === 'lifting' ? toNumberInput(values.loadTonnes) : null,
      approverIds: getApproverIds(values, userId, directory),
      gasTest: hasGasTest ? toGasTestInput(values.gasTest, clock.getTime()) : undefined,
      submit: saveModeRef.current === 'submission',
    };
  }

  const { form, controller } = useSchemaForm({
    defaultValues,
    schema,
    toInput,
    draftKey,
    async onSubmit(input) {
      const permit = await savePermit(input).catch(rethrowWithoutFields);
      playHaptic('success');
      showSuccessToast(t(input.submit ? 'permits.actions.submitted' : 'permits.form.draftSaved'));
      if (draftGroup) goBack();
      else router.replace(getRecordPath('permit', permit.id));
    },
  });
  const values = useStore(form.store, (state) => state.values);

  return {
    form,
    controller,
    values,
    directory,
    isSavedDraft: draftGroup !== undefined,
    gasTestScopes: listRequestedTypes(values)
      .filter(requiresGasTest)
      .map((type) => ({ type, gasTests })),
    setSaveMode(mode) {
      saveModeRef.current = mode;
    },
    listInvalidFields: () => schema.safeParse(toInput(values)).error?.issues.map(({ path }) => String(path[0])) ?? [],
  };
}

/** The field that the server names may be on another step, so its error must show as a toast. */
function rethrowWithoutFields(error: unknown): never {
  throw error instanceof DomainError ? new DomainError(error.status, error.code, error.message) : error;
}
