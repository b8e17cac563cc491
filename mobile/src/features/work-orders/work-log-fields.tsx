import { formatDecimal, parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { listRecentPartNames } from '@plant-safety/domain/work-orders/recent-parts';
import { MAX_PART_QUANTITY, type WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { useOnlineList } from '../../session/use-online-query';
import { useStoredRecords } from '../../session/use-records';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipBar } from '../../ui/chips';
import { FieldError, type FieldBinding } from '../../ui/forms/field-frame';
import { NumberField } from '../../ui/forms/text-field';
import { Row } from '../../ui/layout';
import { TextBox } from '../../ui/text-box';
import { spacing } from '../../ui/theme';

const COMMON_LABOUR_HOURS = [0.5, 1, 2, 3, 4, 8];
const MAX_RECENT_PART_COUNT = 4;

/** With `hasLoggedHours`, the label asks for further hours, so that nobody enters the total again. */
export function LabourHoursField({
  hasLoggedHours,
  ...binding
}: FieldBinding<string> & { hasLoggedHours: boolean }): ReactElement {
  const t = useTranslate();
  const options = COMMON_LABOUR_HOURS.map((hours) => ({
    value: formatDecimal(hours),
    label: t('time.hours', { hours }),
  }));
  return (
    <>
      <NumberField
        label={t(hasLoggedHours ? 'workOrders.log.moreHours' : 'workOrders.log.labourHours')}
        hint={hasLoggedHours ? t('common.optional') : undefined}
        unit={t('workOrders.log.hourUnit')}
        {...binding}
      />
      <ChipBar options={options} value={binding.value} onChange={binding.onChange} />
    </>
  );
}

interface PartEditorProps {
  name: FieldBinding<string>;
  quantity: FieldBinding<string>;
  onRemove(): void;
}

/** The name and the quantity have a line each, so that no name can push the quantity off the screen. */
export function PartEditor({ name, quantity, onRemove }: PartEditorProps): ReactElement {
  const t = useTranslate();

  function stepQuantity(step: number): void {
    const currentQuantity = Math.trunc(parseDecimal(quantity.value) ?? 0);
    quantity.onChange(String(Math.min(MAX_PART_QUANTITY, Math.max(1, currentQuantity + step))));
  }

  return (
    <Card style={styles.part}>
      <TextBox
        aria-label={t('workOrders.log.partName')}
        placeholder={t('workOrders.log.partName')}
        autoFocus={name.value === ''}
        isInvalid={Boolean(name.error)}
        value={name.value}
        onChangeText={name.onChange}
      />
      <Row>
        <IconButton
          icon={Minus}
          background="surfaceMuted"
          label={t('workOrders.log.decrease')}
          onPress={() => stepQuantity(-1)}
        />
        <View style={styles.quantity}>
          <TextBox
            aria-label={t('workOrders.log.quantity')}
            keyboardType="number-pad"
            selectTextOnFocus
            isInvalid={Boolean(quantity.error)}
            value={quantity.value}
            onChangeText={quantity.onChange}
          />
        </View>
        <IconButton
          icon={Plus}
          background="surfaceMuted"
          label={t('workOrders.log.increase')}
          onPress={() => stepQuantity(1)}
        />
        <IconButton icon={Trash} color="danger" label={t('workOrders.log.removePart')} onPress={onRemove} />
      </Row>
      <FieldError error={name.error ?? quantity.error} />
    </Card>
  );
}

interface PartSuggestionsProps {
  equipmentId: string;
  addedNames: string[];
  /** `name` is empty for a part that the user types. */
  onAdd(name: string): void;
}

export function PartSuggestions({ equipmentId, addedNames, onAdd }: PartSuggestionsProps): ReactElement {
  const t = useTranslate();
  const storedOrders = useStoredRecords('work_order');
  // The last repair of the equipment is usually older than the working set.
  const equipmentOrders = useOnlineList<WorkOrder>('/work-orders', { equipmentId }).items;
  const recentNames = useMemo(
    () => listRecentPartNames([...equipmentOrders, ...storedOrders], equipmentId).slice(0, MAX_RECENT_PART_COUNT),
    [equipmentOrders, storedOrders, equipmentId],
  );
  return (
    <Row wrap>
      {recentNames
        .filter((name) => !addedNames.includes(name))
        .map((name) => (
          <Button
            key={name}
            compact
            variant="secondary"
            icon={Plus}
            label={name}
            style={styles.suggestion}
            onPress={() => onAdd(name)}
          />
        ))}
      <Button compact variant="tinted" icon={Pencil} label={t('workOrders.log.enterPart')} onPress={() => onAdd('')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.sm, padding: spacing.sm },
  quantity: { flex: 1 },
  suggestion: { maxWidth: '100%' },
});
