import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState } from '@plant-safety/domain/permits/permit-status';
import { listPermitBatch } from '../export-repository';
import type { Table } from '../spreadsheets/table-types';
import { createLedgerTable, toTimeCell, type LedgerRequest } from './ledger-table';

export function createPermitLedger(request: LedgerRequest): Table {
  const { t, now, timeZone, getAreaName, getEquipmentTag, getUserName } = request;

  function formatWorkers({ workers }: Permit): string {
    return workers.map(({ name }) => name).join(t('common.listSeparator'));
  }

  function formatApprovers({ approvals }: Permit): string {
    return approvals
      .filter(({ decision }) => decision === 'approved')
      .map(({ userId }) => getUserName(userId))
      .join(t('common.listSeparator'));
  }

  return createLedgerTable(request, {
    sheetName: t('exports.ledgers.permits'),
    listBatch: listPermitBatch,
    columns: [
      { header: t('exports.fields.number'), width: 12, getCell: (row) => row.number },
      { header: t('exports.fields.permitType'), width: 16, getCell: (row) => t(`permits.types.${row.type}`) },
      {
        header: t('permits.grade.label'),
        width: 14,
        getCell: ({ grade }) => grade && t(`permits.grade.names.${grade}`),
      },
      {
        header: t('exports.fields.state'),
        width: 18,
        getCell: (row) => t(`permits.states.${getEffectiveState(row, now)}`),
      },
      { header: t('exports.fields.job'), width: 40, getCell: (row) => row.description },
      { header: t('areas.area'), width: 20, getCell: (row) => getAreaName(row.areaId) },
      { header: t('exports.fields.location'), width: 24, getCell: (row) => row.location },
      { header: t('equipment.title'), width: 14, getCell: (row) => getEquipmentTag(row.equipmentId) },
      { header: t('exports.fields.validFrom'), width: 18, getCell: (row) => toTimeCell(row.startAt, timeZone) },
      { header: t('exports.fields.validUntil'), width: 18, getCell: (row) => toTimeCell(row.endAt, timeZone) },
      { header: t('permits.people.requester'), width: 16, getCell: (row) => getUserName(row.requesterId) },
      { header: t('permits.people.attendant'), width: 16, getCell: (row) => getUserName(row.attendantId) },
      { header: t('exports.fields.workers'), width: 28, getCell: formatWorkers },
      { header: t('exports.fields.approvedBy'), width: 28, getCell: formatApprovers },
      { header: t('exports.fields.flammablePct'), width: 22, getCell: (row) => row.gasTestPct },
      {
        header: t('exports.fields.failedGasTestCount'),
        width: 22,
        getCell: (row) => row.gasTests.filter(({ passed }) => !passed).length,
      },
      { header: t('exports.fields.startedAt'), width: 18, getCell: (row) => toTimeCell(row.startedAt, timeZone) },
      { header: t('exports.fields.closedAt'), width: 18, getCell: (row) => toTimeCell(row.closedAt, timeZone) },
    ],
  });
}
