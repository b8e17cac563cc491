import { listWorkOrders } from '../../work-orders/work-order-repository';
import { findLastEvent } from '../history-lookup';
import type { Table } from '../spreadsheets/table-types';
import { createLedgerTable, toTimeCell, type LedgerRequest } from './ledger-table';

export function createWorkOrderLedger(request: LedgerRequest): Table {
  const { t, timeZone, getAreaName, getEquipmentTag, getUserName } = request;
  return createLedgerTable(request, {
    sheetName: t('exports.ledgers.work-orders'),
    listBatch: listWorkOrders,
    columns: [
      { header: t('exports.fields.number'), width: 12, getCell: (row) => row.number },
      { header: t('workOrders.workOrder'), width: 40, getCell: (row) => row.title },
      { header: t('workOrders.priority'), width: 12, getCell: (row) => t(`workOrders.priorities.${row.priority}`) },
      { header: t('exports.fields.state'), width: 20, getCell: (row) => t(`workOrders.states.${row.state}`) },
      { header: t('areas.area'), width: 20, getCell: (row) => getAreaName(row.areaId) },
      { header: t('equipment.title'), width: 14, getCell: (row) => getEquipmentTag(row.equipmentId) },
      { header: t('common.description'), width: 40, getCell: (row) => row.description },
      { header: t('permits.people.requester'), width: 16, getCell: (row) => getUserName(row.requesterId) },
      { header: t('exports.fields.createdAt'), width: 18, getCell: (row) => toTimeCell(row.createdAt, timeZone) },
      { header: t('exports.fields.workOrderAssignee'), width: 16, getCell: (row) => getUserName(row.assigneeId) },
      { header: t('exports.fields.dueAt'), width: 18, getCell: (row) => toTimeCell(row.dueAt, timeZone) },
      { header: t('exports.fields.startedAt'), width: 18, getCell: (row) => toTimeCell(row.startedAt, timeZone) },
      { header: t('exports.fields.completedAt'), width: 18, getCell: (row) => toTimeCell(row.completedAt, timeZone) },
      { header: t('exports.fields.labourHours'), width: 15, getCell: (row) => row.labourHours },
      {
        header: t('exports.fields.parts'),
        width: 40,
        getCell: (row) => row.parts.map(({ name, qty }) => `${name} × ${qty}`).join(t('common.listSeparator')),
      },
      {
        header: t('exports.fields.verifier'),
        width: 16,
        getCell: (row) => getUserName(findLastEvent(row, 'verified')?.userId),
      },
      { header: t('exports.fields.closedAt'), width: 18, getCell: (row) => toTimeCell(row.closedAt, timeZone) },
    ],
  });
}
