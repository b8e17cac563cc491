import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import type { User } from '@plant-safety/domain/users/user-schema';
import { router } from 'expo-router';
import UserIcon from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecords } from '../../session/use-records';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { compareNames } from '../../ui/compare-text';
import {
  MultiSelectField,
  SelectField,
  type MultiSelectFieldProps,
  type SelectFieldProps,
} from '../../ui/forms/select-field';
import type { PickerContent } from '../../ui/sheets/picker-sheet';
import { formatRoles } from './user-text';

interface UserFilter {
  /** Limits the active users on offer. */
  isEligible?(user: User): boolean;
}

function useUserPicker({ isEligible = () => true }: UserFilter): PickerContent<string> {
  const t = useTranslate();
  const currentUser = useCurrentUser();
  const users = useStoredRecords('user');
  const activeUsers = useMemo(() => users.filter((user) => user.active).sort(compareNames), [users]);
  return {
    options: activeUsers.filter(isEligible).map((user) => ({
      value: user.id,
      label: user.name,
      description: formatRoles(user, t),
      leading: <Avatar name={user.name} />,
    })),
    emptyText: t('users.pickerEmptyText'),
    renderEmptyAction: (closePicker) =>
      canAdministerPlant(currentUser) && (
        <Button
          label={t('users.openUsers')}
          onPress={() => {
            closePicker();
            router.push('/users');
          }}
        />
      ),
  };
}

export function UserField(props: Omit<SelectFieldProps<string>, 'options'> & UserFilter): ReactElement {
  return <SelectField icon={UserIcon} {...useUserPicker(props)} {...props} />;
}

export function MultiUserField(props: Omit<MultiSelectFieldProps<string>, 'options'> & UserFilter): ReactElement {
  return <MultiSelectField icon={Users} {...useUserPicker(props)} {...props} />;
}
