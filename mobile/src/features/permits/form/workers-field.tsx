import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { workerInputSchema } from '@plant-safety/domain/permits/permit-inputs';
import type { PermitWorker } from '@plant-safety/domain/permits/permit-schema';
import { getWorkerKey } from '@plant-safety/domain/permits/permit-status';
import { getWorkerCertificateStatus } from '@plant-safety/domain/permits/start-blockers';
import HardHat from 'lucide-react-native/icons/hard-hat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useNow } from '../../../session/use-now';
import { useStoredRecords } from '../../../session/use-records';
import { Avatar } from '../../../ui/avatar';
import { Button, IconButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { compareNames } from '../../../ui/compare-text';
import { DateField } from '../../../ui/forms/date-time-fields';
import { bindField, FieldFrame, type FieldBinding } from '../../../ui/forms/field-frame';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { TextField } from '../../../ui/forms/text-field';
import { useSchemaForm } from '../../../ui/forms/use-schema-form';
import { Row } from '../../../ui/layout';
import { PickerSheet, type PickerOption } from '../../../ui/sheets/picker-sheet';
import { formatRoles } from '../../users/user-text';
import { useStartFacts } from '../use-permits';
import { WorkerRow } from '../worker-row';

const DEFAULT_CONTRACTOR: PermitWorker = { name: '', userId: null, certificateExpiresOn: null };

function ContractorSheet({ onAdd, onClose }: { onAdd(worker: PermitWorker): void; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { form, controller } = useSchemaForm({
    defaultValues: DEFAULT_CONTRACTOR,
    schema: workerInputSchema,
    async onSubmit({ name, certificateExpiresOn = null }) {
      onAdd({ name, userId: null, certificateExpiresOn });
    },
  });
  return (
    <FormSheet
      title={t('permits.form.addContractor')}
      submitLabel={t('common.add')}
      controller={controller}
      onClose={onClose}
    >
      <form.Field name="name">
        {(field) => <TextField label={t('permits.form.contractorName')} autoCapitalize="words" {...bindField(field)} />}
      </form.Field>
      <form.Field name="certificateExpiresOn">
        {(field) => <DateField isOptional label={t('permits.form.certificateExpiry')} {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}

/** Plant members bring their certificates along. Contractors need no account. */
export function WorkersField({ value: workers, error, onChange }: FieldBinding<PermitWorker[]>): ReactElement {
  const t = useTranslate();
  const facts = useStartFacts(useNow());
  const users = useStoredRecords('user');
  const [sheetName, setSheetName] = useState<'member' | 'contractor' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function addWorker(worker: PermitWorker): void {
    if (workers.some((other) => getWorkerKey(other) === getWorkerKey(worker))) {
      throw new ValidationError('duplicate_worker', `workers already contains ${worker.name}`, 'name');
    }
    onChange([...workers, worker]);
    closeSheet();
  }

  function addMember(userId: string): void {
    const user = users.find(({ id }) => id === userId);
    if (user) addWorker({ name: user.name, userId, certificateExpiresOn: null });
  }

  function listMemberOptions(): PickerOption[] {
    return users
      .filter(({ id, active }) => active && !workers.some(({ userId }) => userId === id))
      .sort(compareNames)
      .map((user) => ({
        value: user.id,
        label: user.name,
        description: formatRoles(user, t),
        leading: <Avatar name={user.name} />,
      }));
  }

  return (
    <FieldFrame label={t('permits.form.workers')} error={error}>
      <ListCard>
        {workers.map((worker) => (
          <WorkerRow
            key={getWorkerKey(worker)}
            worker={worker}
            status={getWorkerCertificateStatus(worker, facts)}
            action={
              <IconButton
                icon={X}
                color="textSecondary"
                label={`${t('common.remove')}: ${worker.name}`}
                onPress={() => onChange(workers.filter((other) => other !== worker))}
              />
            }
          />
        ))}
      </ListCard>
      <Row wrap>
        <Button
          fill
          compact
          variant="tinted"
          icon={UserPlus}
          label={t('permits.form.addMember')}
          onPress={() => setSheetName('member')}
        />
        <Button
          fill
          compact
          variant="tinted"
          icon={HardHat}
          label={t('permits.form.addContractor')}
          onPress={() => setSheetName('contractor')}
        />
      </Row>
      {sheetName === 'member' && (
        <PickerSheet
          title={t('permits.form.addMember')}
          options={listMemberOptions()}
          emptyText={t('users.pickerEmptyText')}
          selectedValues={[]}
          onSelect={addMember}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'contractor' && <ContractorSheet onAdd={addWorker} onClose={closeSheet} />}
    </FieldFrame>
  );
}
