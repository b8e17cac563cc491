import { listTrainingRecordBatch } from '../export-repository';
import type { Table } from '../spreadsheets/table-types';
import { createLedgerTable, toTimeCell, type LedgerRequest } from './ledger-table';

export function createTrainingLedger(request: LedgerRequest): Table {
  const { t, timeZone, getUserName } = request;
  return createLedgerTable(request, {
    sheetName: t('exports.ledgers.training-records'),
    listBatch: listTrainingRecordBatch,
    columns: [
      { header: t('exports.fields.time'), width: 18, getCell: (row) => toTimeCell(row.at, timeZone) },
      { header: t('exports.fields.personName'), width: 18, getCell: (row) => getUserName(row.userId) },
      { header: t('training.course'), width: 40, getCell: (row) => row.courseTitle },
      { header: t('exports.fields.score'), width: 10, getCell: (row) => row.score },
      { header: t('training.passMark'), width: 12, getCell: (row) => row.passMark },
      {
        header: t('exports.fields.result'),
        width: 14,
        getCell: (row) => t(row.passed ? 'training.states.passed' : 'training.result.failed'),
      },
      { header: t('training.classHours'), width: 14, getCell: (row) => (row.passed ? row.classHours : null) },
      {
        header: t('exports.fields.validUntil'),
        width: 14,
        getCell: ({ validUntil }) => (validUntil ? { date: validUntil } : null),
      },
    ],
  });
}
