import type { GasTestInput } from '@plant-safety/domain/permits/gas-test-schema';
import { isPassingGasTest } from '@plant-safety/domain/permits/gas-test-status';
import { listJointPermits, type PermitGroup } from '@plant-safety/domain/permits/permit-group';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useTranslate } from '../../../session/use-account';
import { useSession } from '../../../session/use-session';
import { bindField } from '../../../ui/forms/field-frame';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { useSchemaForm } from '../../../ui/forms/use-schema-form';
import { playHaptic } from '../../../ui/haptics';
import { showSuccessToast } from '../../../ui/toast';
import { OfflineNotice } from '../offline-notice';
import { permitCommands } from '../permit-commands';
import { usePermitCommand } from '../use-permits';
import { GasTestFields } from './gas-test-fields';
import { createGasTestFormSchema, getDefaultGasTestValues, toGasTestInput } from './gas-test-values';

export function GasTestSheet({ group, onClose }: { group: PermitGroup; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { queueCommand, clock } = useSession();
  const sendCommand = usePermitCommand(group.permit);
  const scopes = listJointPermits(group);
  const gasTestFormSchema = createGasTestFormSchema(scopes);
  const isFailing = (input: GasTestInput): boolean => scopes.some((scope) => !isPassingGasTest(scope, input));

  const { form, controller } = useSchemaForm({
    defaultValues: { gasTest: getDefaultGasTestValues(scopes) },
    schema: z.object({ gasTest: gasTestFormSchema }),
    toInput: ({ gasTest }) => ({ gasTest: toGasTestInput(gasTest, clock.getTime()) }),
    async onSubmit({ gasTest }) {
      if (isFailing(gasTest)) {
        await queueCommand(permitCommands.recordFailedGasTest, group.permit.id, gasTest);
        playHaptic('error');
      } else {
        await sendCommand('gas-tests', gasTest);
        playHaptic('success');
        showSuccessToast(t('common.saved'));
      }
      onClose();
    },
  });
  const gasTest = useStore(form.store, ({ values }) => values.gasTest);
  const showsErrors = useStore(form.store, ({ submissionAttempts }) => submissionAttempts > 0);
  const input = gasTestFormSchema.safeParse(toGasTestInput(gasTest, clock.getTime())).data;
  const hasFailed = input !== undefined && isFailing(input);

  return (
    <FormSheet
      title={t('permits.gasTest.record')}
      submitLabel={t(hasFailed ? 'permits.gasTest.saveFailed' : 'permits.gasTest.save')}
      isDestructive={hasFailed}
      controller={controller}
      onClose={onClose}
    >
      <OfflineNotice text={t('permits.gasTest.offline')} />
      <form.Field name="gasTest">
        {(field) => <GasTestFields scopes={scopes} showsErrors={showsErrors} {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}
