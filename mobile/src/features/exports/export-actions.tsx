import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { canExportRecords } from '@plant-safety/domain/exports/export-permissions';
import type { LabelFilter } from '@plant-safety/domain/exports/export-schema';
import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import type { Route } from '@plant-safety/domain/routes/route-schema';
import type { Translate } from '@plant-safety/locales/translator';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { Button, IconButton } from '../../ui/button';
import type { MenuItem } from '../../ui/screens/action-menu';
import { showSuccessToast } from '../../ui/toast';
import { useShareExport, type ExportRequest } from './use-share-export';

export function buildLabelRequest(filter: LabelFilter, name: string, t: Translate): ExportRequest {
  return { path: '/exports/labels', query: filter, nameParts: [t('exports.labels.title'), name], format: 'pdf' };
}

export function PermitShareButton({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const shareExport = useShareExport();
  const { id, number, linkedPermitId } = permit;
  const request: ExportRequest = {
    path: `/permits/${id}/pdf`,
    nameParts: [number],
    format: 'pdf',
    recordIds: [id, linkedPermitId],
  };
  return <IconButton icon={Share} label={t('exports.sharePdf')} onPress={() => shareExport(request)} />;
}

export function useHazardShareMenuItem({ id, number }: Hazard): MenuItem | false {
  const t = useTranslate();
  const shareExport = useShareExport();

  function shareHazard(): Promise<void> {
    // The menu closes at once, so it cannot show progress.
    showSuccessToast(t('exports.preparing'));
    return shareExport({ path: `/hazards/${id}/pdf`, nameParts: [number], format: 'pdf', recordIds: [id] });
  }

  return number !== null && { label: t('exports.sharePdf'), icon: Share, onPress: shareHazard };
}

export function EquipmentLabelButton({ equipment }: { equipment: Equipment }): ReactElement | null {
  const t = useTranslate();
  const user = useCurrentUser();
  const shareExport = useShareExport();
  if (!canExportRecords(user)) return null;
  const request = buildLabelRequest({ equipmentId: equipment.id }, equipment.tag, t);
  return <Button icon={Printer} label={t('exports.labels.printOne')} onPress={() => shareExport(request)} />;
}

export function useRouteLabelsMenuItem(route: Route): MenuItem | false {
  const t = useTranslate();
  const user = useCurrentUser();
  if (!canExportRecords(user) || route.archivedAt !== null) return false;
  return {
    label: t('exports.labels.printAll'),
    icon: Printer,
    onPress: () => router.push(`/labels?routeId=${route.id}`),
  };
}
