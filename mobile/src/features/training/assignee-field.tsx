import { coversArea, filterUsersByRole } from '@plant-safety/domain/users/user-roles';
import { ROLES, type User } from '@plant-safety/domain/users/user-schema';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecords } from '../../session/use-records';
import { Button } from '../../ui/button';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { IconTile, type IconComponent } from '../../ui/icon';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { PickerSheet, type PickerOption } from '../../ui/sheets/picker-sheet';
import { useActiveAreas } from '../areas/use-areas';
import { MultiUserField } from '../users/user-fields';

type UserGroup = PickerOption & { userIds: string[] };

/** The active members as a whole, by role and by area, without empty groups. */
function useUserGroups(): UserGroup[] {
  const t = useTranslate();
  const areas = useActiveAreas();
  const users = useStoredRecords('user').filter((user) => user.active);

  function createGroup(value: string, label: string, icon: IconComponent, members: User[]): UserGroup {
    const description = t('training.assigneeCount', { count: members.length });
    return { value, label, description, leading: <IconTile icon={icon} />, userIds: members.map(({ id }) => id) };
  }

  return [
    createGroup('everyone', t('training.editor.everyone'), RECORD_ICONS.plant, users),
    ...ROLES.map((role) =>
      createGroup(role, t(`users.roles.${role}`), RECORD_ICONS.user, filterUsersByRole(users, role)),
    ),
    ...areas.map(({ id, name }) =>
      createGroup(
        id,
        name,
        RECORD_ICONS.area,
        users.filter((user) => coversArea(user, id)),
      ),
    ),
  ].filter(({ userIds }) => userIds.length > 0);
}

function UserGroupSheet({ value, onChange, onClose }: FieldBinding<string[]> & { onClose(): void }): ReactElement {
  const t = useTranslate();
  const groups = useUserGroups();
  const assigneeIds = new Set(value);
  const selectedValues = groups
    .filter(({ userIds }) => userIds.every((id) => assigneeIds.has(id)))
    .map((group) => group.value);

  function toggleGroup(groupValue: string): void {
    const userIds = groups.find((group) => group.value === groupValue)?.userIds ?? [];
    const otherIds = value.filter((id) => !userIds.includes(id));
    onChange(selectedValues.includes(groupValue) ? otherIds : [...otherIds, ...userIds]);
  }

  return (
    <PickerSheet
      title={t('training.editor.chooseGroups')}
      isMultiple
      options={groups}
      selectedValues={selectedValues}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onSelect={toggleGroup}
      onClose={onClose}
    />
  );
}

export function AssigneeField(binding: FieldBinding<string[]>): ReactElement {
  const t = useTranslate();
  const [isGroupSheetOpen, setIsGroupSheetOpen] = useState(false);
  return (
    <>
      <MultiUserField
        label={t('training.editor.assignees')}
        hint={t('training.assigneeCount', { count: binding.value.length })}
        {...binding}
      />
      <Button
        compact
        variant="tinted"
        icon={UserPlus}
        label={t('training.editor.chooseGroups')}
        onPress={() => setIsGroupSheetOpen(true)}
      />
      {isGroupSheetOpen && <UserGroupSheet onClose={() => setIsGroupSheetOpen(false)} {...binding} />}
    </>
  );
}
