import { canEditEquipment } from '@plant-safety/domain/equipment/equipment-permissions';
import { router } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { Button } from '../../ui/button';
import {
  MultiSelectField,
  SelectField,
  type MultiSelectFieldProps,
  type SelectFieldProps,
} from '../../ui/forms/select-field';
import type { PickerContent } from '../../ui/sheets/picker-sheet';
import { useActiveEquipment } from './use-equipment';

interface EquipmentOrder {
  /** This area's equipment is listed first. */
  preferredAreaId?: string | null;
}

function useEquipmentPicker({ preferredAreaId }: EquipmentOrder): PickerContent<string> & { label: string } {
  const t = useTranslate();
  const user = useCurrentUser();
  const areas = useRecordTable('area');
  const equipmentItems = useActiveEquipment();
  const options = useMemo(() => {
    const preferredItems = equipmentItems.filter(({ areaId }) => areaId === preferredAreaId);
    const otherItems = equipmentItems.filter(({ areaId }) => areaId !== preferredAreaId);
    return [...preferredItems, ...otherItems].map(({ id, tag, name, areaId }) => ({
      value: id,
      label: `${tag} ${name}`,
      description: areas.get(areaId)?.name,
    }));
  }, [equipmentItems, areas, preferredAreaId]);

  return {
    label: t('equipment.title'),
    options,
    emptyText: t('equipment.pickerEmptyText'),
    renderEmptyAction: (closePicker) =>
      canEditEquipment(user) && (
        <Button
          icon={Plus}
          label={t('equipment.add')}
          onPress={() => {
            closePicker();
            router.push('/equipment/new');
          }}
        />
      ),
  };
}

interface EquipmentFieldProps extends Omit<SelectFieldProps<string>, 'options' | 'label'>, EquipmentOrder {
  /** Receives the area of the chosen equipment, so that the user need not choose it. */
  onAreaChange?(areaId: string): void;
}

export function EquipmentField({ onChange, onAreaChange, ...props }: EquipmentFieldProps): ReactElement {
  const equipmentTable = useRecordTable('equipment');

  function selectEquipment(equipmentId: string | null): void {
    onChange(equipmentId);
    const areaId = equipmentId && equipmentTable.get(equipmentId)?.areaId;
    if (areaId) onAreaChange?.(areaId);
  }

  return <SelectField icon={Cog} {...useEquipmentPicker(props)} {...props} onChange={selectEquipment} />;
}

export function MultiEquipmentField(
  props: Omit<MultiSelectFieldProps<string>, 'options' | 'label'> & EquipmentOrder,
): ReactElement {
  return <MultiSelectField icon={Cog} {...useEquipmentPicker(props)} {...props} />;
}
