import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { isHazardOverdue } from '@plant-safety/domain/hazards/hazard-status';
import type { ExportContext } from '../export-context';
import { findFixEvent, findLastEvent } from '../history-lookup';
import type { HazardLinks } from './form-repository';
import {
  buildFieldRow,
  buildHistorySection,
  buildLocationRow,
  buildOptionalFieldRows,
  formatTimestamp,
} from './form-rows';
import type { Form, FormPhoto, PhotoSection, TableSection } from './form-types';

/** JPEG content by file URL. An unavailable photo has no entry. */
export type PhotosByUrl = Map<string, Buffer>;

function buildReportSection(hazard: Hazard, { riskPointName }: HazardLinks, context: ExportContext): TableSection {
  const { t, timeZone, getUserName } = context;
  return {
    title: t('exports.form.details'),
    rows: [
      buildFieldRow([t('hazards.hazard'), hazard.title]),
      buildFieldRow([t('common.description'), hazard.description]),
      buildLocationRow(hazard, context),
      buildFieldRow(
        [t('exports.fields.reporter'), getUserName(hazard.reporterId)],
        [t('exports.fields.reportedAt'), formatTimestamp(hazard.createdAt, timeZone)],
      ),
      ...buildOptionalFieldRows(
        [t('riskPoints.riskPoint'), riskPointName],
        [t('exports.fields.clause'), hazard.clause],
      ),
    ],
  };
}

function buildFixSection(
  hazard: Hazard,
  { workOrderNumbers }: HazardLinks,
  { t, timeZone, getUserName }: ExportContext,
): TableSection {
  const fixEvent = findFixEvent(hazard);
  const verificationEvent = findLastEvent(hazard, 'verified');
  return {
    title: t('exports.form.fix'),
    rows: [
      buildFieldRow(
        [t('exports.fields.hazardAssignee'), getUserName(hazard.assigneeId)],
        [t('hazards.assign.dueAt'), formatTimestamp(hazard.dueAt, timeZone)],
      ),
      ...buildOptionalFieldRows(
        [t('hazards.detail.interimControl'), hazard.interimControl],
        [t('exports.fields.rectificationMeasures'), hazard.rectificationMeasures],
        [t('exports.fields.rectificationFunds'), hazard.rectificationFunds],
        [t('exports.fields.emergencyPlan'), hazard.emergencyPlan],
        [t('workOrders.title'), workOrderNumbers.join(t('common.listSeparator'))],
      ),
      buildFieldRow([t('exports.fields.fixNote'), fixEvent?.note ?? null]),
      buildFieldRow([t('exports.fields.fixedAt'), formatTimestamp(fixEvent?.at, timeZone)]),
      buildFieldRow(
        [t('exports.fields.verifier'), getUserName(verificationEvent?.userId)],
        [t('exports.fields.verifiedAt'), formatTimestamp(verificationEvent?.at, timeZone)],
      ),
    ],
  };
}

function buildPhotoSection(hazard: Hazard, photosByUrl: PhotosByUrl, { t }: ExportContext): PhotoSection {
  function listPhotos(urls: string[], label: string): FormPhoto[] {
    return urls.map((url, index) => ({
      caption: `${label} ${index + 1}/${urls.length}`,
      content: photosByUrl.get(url) ?? null,
    }));
  }

  const reportPhotos = listPhotos(hazard.photoUrls, t('hazards.detail.before'));
  const fixPhotos = listPhotos(hazard.fixPhotoUrls, t('hazards.detail.after'));
  return {
    title: t('exports.form.photos'),
    photos: [...reportPhotos, ...fixPhotos],
    unavailableText: t('exports.form.photoUnavailable'),
  };
}

export function buildHazardForm(
  hazard: Hazard,
  links: HazardLinks,
  photosByUrl: PhotosByUrl,
  context: ExportContext,
): Form {
  const { t, now } = context;
  const overdueBadges = isHazardOverdue(hazard, now) ? [t('common.overdue')] : [];
  return {
    title: t('exports.form.hazardTitle'),
    number: hazard.number ?? '',
    badges: [t(`hazards.states.${hazard.state}`), t(`hazards.grades.${hazard.grade}`), ...overdueBadges],
    sections: [
      buildReportSection(hazard, links, context),
      buildFixSection(hazard, links, context),
      buildPhotoSection(hazard, photosByUrl, context),
      buildHistorySection(hazard.history, (action) => `hazards.events.${action}`, context),
    ],
  };
}
