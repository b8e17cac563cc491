import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { Button } from '../../ui/button';
import {
  MultiSelectField,
  SelectField,
  type MultiSelectFieldProps,
  type SelectFieldProps,
} from '../../ui/forms/select-field';
import type { PickerContent } from '../../ui/sheets/picker-sheet';
import { useActiveAreas } from './use-areas';

function useAreaPicker(): PickerContent<string> {
  const t = useTranslate();
  const user = useCurrentUser();
  return {
    options: useActiveAreas().map(({ id, name }) => ({ value: id, label: name })),
    emptyText: t('areas.pickerEmptyText'),
    renderEmptyAction: (closePicker) =>
      canAdministerPlant(user) && (
        <Button
          icon={Plus}
          label={t('areas.add')}
          onPress={() => {
            closePicker();
            router.push('/areas');
          }}
        />
      ),
  };
}

export function AreaField(props: Omit<SelectFieldProps<string>, 'options' | 'label'>): ReactElement {
  const t = useTranslate();
  return <SelectField label={t('areas.area')} icon={MapPin} {...useAreaPicker()} {...props} />;
}

export function MultiAreaField(props: Omit<MultiSelectFieldProps<string>, 'options'>): ReactElement {
  return <MultiSelectField icon={MapPin} {...useAreaPicker()} {...props} />;
}
