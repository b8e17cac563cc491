import { assertLabelCount, MAX_LABEL_COUNT } from '@plant-safety/domain/exports/export-limits';
import { assertCanExportRecords } from '@plant-safety/domain/exports/export-permissions';
import type { LabelFilter } from '@plant-safety/domain/exports/export-schema';
import { getEquipmentLabel, listRouteLabels, type Label } from '@plant-safety/domain/exports/qr-labels';
import type { Transaction } from '../../../database/tables';
import { getArea } from '../../areas/area-repository';
import { getEquipment, listEquipment } from '../../equipment/equipment-repository';
import { getRoute } from '../../routes/route-repository';
import { loadExportContext, type ExportContext, type ReadRunner } from '../export-context';
import type { ExportFile } from '../export-file';
import { compareTexts } from '../text-order';
import { renderLabels } from './label-renderer';

async function listAreaLabels(transaction: Transaction, areaId: string): Promise<Label[]> {
  await getArea(transaction, areaId);
  const { items } = await listEquipment(transaction, { areaId, limit: MAX_LABEL_COUNT + 1 });
  return items.sort((first, second) => compareTexts(first.tag, second.tag)).map(getEquipmentLabel);
}

async function listLabels(transaction: Transaction, filter: LabelFilter, context: ExportContext): Promise<Label[]> {
  if (filter.equipmentId) return [getEquipmentLabel(await getEquipment(transaction, filter.equipmentId))];
  if (filter.routeId) return listRouteLabels(await getRoute(transaction, filter.routeId), context.getEquipmentName);
  return filter.areaId ? listAreaLabels(transaction, filter.areaId) : [];
}

export async function exportLabels(runRead: ReadRunner, filter: LabelFilter): Promise<ExportFile> {
  const { labels, exportContext } = await runRead(async (context) => {
    assertCanExportRecords(context.actor);
    const exportContext = await loadExportContext(context);
    return { labels: await listLabels(context.transaction, filter, exportContext), exportContext };
  });
  assertLabelCount(labels.length);
  const title = exportContext.t('exports.labels.title');
  return { nameParts: [title], format: 'pdf', content: await renderLabels(title, labels, exportContext) };
}
