import { canEditEquipment } from '@plant-safety/domain/equipment/equipment-permissions';
import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import type { MessageKey } from '@plant-safety/locales/translator';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { TagBadge } from '../../ui/badge';
import { IconButton, type ButtonProps } from '../../ui/button';
import { ChipBar } from '../../ui/chips';
import { QrCode } from '../../ui/qr-code';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { useArchiveAction } from '../../ui/records/use-archive-action';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { Sheet } from '../../ui/sheets/sheet';
import { joinFacts, Text } from '../../ui/text';
import { EquipmentLabelButton } from '../exports/export-actions';
import { openHazardForm } from '../hazards/hazard-navigation';
import { useNextInspectionDate } from '../maintenance-plans/use-maintenance-plans';
import { EquipmentMaintenance } from '../work-orders/equipment-maintenance';
import { openWorkOrderForm } from '../work-orders/work-order-navigation';
import { EquipmentHazards, EquipmentInspections, EquipmentPermits } from './equipment-history';
import { EquipmentOverview } from './equipment-overview';
import { EquipmentStatusBadge } from './equipment-rows';

const TABS: { labelKey: MessageKey; Content: ComponentType<{ equipment: Equipment }> }[] = [
  { labelKey: 'equipment.overview', Content: EquipmentOverview },
  { labelKey: 'equipment.inspections', Content: EquipmentInspections },
  { labelKey: 'hazards.title', Content: EquipmentHazards },
  { labelKey: 'workOrders.title', Content: EquipmentMaintenance },
  { labelKey: 'permits.title', Content: EquipmentPermits },
];

function EquipmentDetail({ equipment }: { equipment: Equipment }): ReactElement {
  const t = useTranslate();
  const { id: equipmentId, areaId, tag, name, archivedAt } = equipment;
  const area = useStoredRecord('area', areaId);
  const { formatDate } = useTimeFormatter();
  const inspectionDate = useNextInspectionDate(equipmentId);
  const canEdit = canEditEquipment(useCurrentUser()) && archivedAt === null;
  const [tabIndex, setTabIndex] = useState(0);
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const archiveAction = useArchiveAction({
    recordType: 'equipment',
    recordId: equipmentId,
    title: t('equipment.archive'),
    text: t('equipment.archiveText'),
  });
  const Content = TABS[tabIndex]?.Content ?? EquipmentOverview;
  const buttons: ButtonProps[] = [
    { label: t('hazards.report'), variant: 'secondary', onPress: () => openHazardForm({ equipmentId, areaId }) },
    { label: t('workOrders.create'), onPress: () => openWorkOrderForm({ equipmentId }) },
  ];

  return (
    <Screen
      title={t('equipment.title')}
      headerAction={
        <IconButton icon={QrCodeIcon} label={t('equipment.showCode')} onPress={() => setIsCodeOpen(true)} />
      }
      menuItems={[
        canEdit && {
          label: t('equipment.edit'),
          icon: Pencil,
          onPress: () => router.push(`/equipment/${equipmentId}/edit`),
        },
        canEdit && archiveAction.menuItem,
      ]}
      footer={archivedAt === null && <ActionFooter buttons={buttons} />}
    >
      <RecordHeading
        title={name}
        subtitle={joinFacts(
          area?.name,
          inspectionDate && t('equipment.nextInspection', { date: formatDate(inspectionDate) }),
        )}
      >
        <TagBadge tag={tag} />
        <EquipmentStatusBadge equipment={equipment} />
      </RecordHeading>
      <ChipBar
        options={TABS.map(({ labelKey }, index) => ({ value: index, label: t(labelKey) }))}
        value={tabIndex}
        onChange={setTabIndex}
      />
      <Content equipment={equipment} />
      {isCodeOpen && (
        <Sheet title={tag} footer={<EquipmentLabelButton equipment={equipment} />} onClose={() => setIsCodeOpen(false)}>
          <QrCode text={tag} label={tag} />
          <Text color="textSecondary" align="center">
            {name}
          </Text>
        </Sheet>
      )}
      {archiveAction.sheet}
    </Screen>
  );
}

export function EquipmentDetailScreen({ equipmentId }: { equipmentId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="equipment" recordId={equipmentId} title={t('equipment.title')}>
      {(equipment) => <EquipmentDetail equipment={equipment} />}
    </RecordLoader>
  );
}
