import type { Permit, PermitWorker } from '@plant-safety/domain/permits/permit-schema';
import { formatReading } from '@plant-safety/locales/reading-formatter';
import type { Translate } from '@plant-safety/locales/translator';
import type { ExportContext } from '../export-context';
import type { PermitRow } from '../export-repository';
import { buildFieldRow, buildLocationRow, buildOptionalFieldRows, formatTimestamp } from './form-rows';
import type { TableSection } from './form-types';

/** The grade, followed by the fields that it is derived from. */
function formatGrade(permit: Permit, t: Translate): string {
  const { grade, hotWorkZone, heightMeters, heightHazardFactors, loadTonnes, gradeUpgrade } = permit;
  const fields = [
    grade && t(`permits.grade.names.${grade}`),
    hotWorkZone && t(`permits.grade.zones.${hotWorkZone}`),
    heightMeters !== null && formatReading(heightMeters, 'm'),
    ...heightHazardFactors.map((factor) => t(`permits.grade.factors.${factor}`)),
    loadTonnes !== null && formatReading(loadTonnes, 't'),
    gradeUpgrade && t(`permits.grade.upgrades.${gradeUpgrade}`),
  ];
  return fields.filter(Boolean).join(' · ');
}

function formatWorker({ name, userId, certificateExpiresOn }: PermitWorker, t: Translate): string {
  const fields = [
    userId === null && t('permits.people.contractor'),
    certificateExpiresOn && `${t('permits.form.certificateExpiry')} ${certificateExpiresOn}`,
  ];
  const details = fields.filter(Boolean).join(t('common.listSeparator'));
  return details ? t('exports.form.withDetails', { text: name, details }) : name;
}

export function buildWorkSection(permit: PermitRow, context: ExportContext): TableSection {
  const { t, timeZone, getUserName } = context;
  const workers = permit.workers.map((worker) => formatWorker(worker, t)).join(t('common.listSeparator'));
  return {
    title: t('exports.form.details'),
    rows: [
      buildFieldRow([t('exports.fields.job'), permit.description]),
      buildLocationRow(permit, context),
      buildFieldRow([t('exports.fields.location'), permit.location]),
      buildFieldRow(
        [t('exports.fields.validFrom'), formatTimestamp(permit.startAt, timeZone)],
        [t('exports.fields.validUntil'), formatTimestamp(permit.endAt, timeZone)],
      ),
      buildFieldRow(
        [t('permits.people.requester'), getUserName(permit.requesterId)],
        [t('permits.people.attendant'), getUserName(permit.attendantId)],
      ),
      buildFieldRow([t('exports.fields.workers'), workers]),
      ...buildOptionalFieldRows(
        [t('permits.grade.label'), formatGrade(permit, t)],
        [t('exports.fields.linkedPermit'), permit.linkedPermitNumber],
        [t('workOrders.workOrder'), permit.workOrderNumber],
      ),
    ],
  };
}
