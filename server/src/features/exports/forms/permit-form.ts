import type { ApproverRole, Permit, PermitMeasure } from '@plant-safety/domain/permits/permit-schema';
import {
  getEffectiveState,
  isMeasureComplete,
  listUndecidedApproverIds,
} from '@plant-safety/domain/permits/permit-status';
import { compareInstants, type Instant } from '@plant-safety/domain/time/instant';
import type { MessageKey, Translate } from '@plant-safety/locales/translator';
import type { ExportContext } from '../export-context';
import type { PermitRow } from '../export-repository';
import { buildHistorySection, buildListSection, formatTimestamp, TIME_SPAN } from './form-rows';
import type { Form, FormCell, TableSection } from './form-types';
import { buildGasTestSection } from './gas-test-section';
import { buildWorkSection } from './permit-work-section';

interface ApprovalRow {
  approver: string;
  decisionKey: MessageKey;
  variant?: FormCell['variant'];
  note?: string | null;
  at?: Instant;
}

const APPROVER_ROLE_KEYS: Record<ApproverRole, MessageKey> = {
  supervisor: 'users.roles.supervisor',
  ehs: 'users.roles.ehs',
  plant_manager: 'plants.settings.manager',
};

/** `text` is in the requester's language, so a built-in measure is translated from its key. */
function formatMeasure({ key, text, notApplicableReason }: PermitMeasure, t: Translate): string {
  const measureText = key ? t(`permits.checklist.${key}`) : text;
  return notApplicableReason
    ? t('exports.form.withDetails', { text: measureText, details: notApplicableReason })
    : measureText;
}

function getMeasureStateKey({ checked, notApplicableReason }: PermitMeasure): MessageKey {
  if (notApplicableReason !== null) return 'permits.measures.notApplicable';
  return checked ? 'exports.form.confirmed' : 'exports.form.unconfirmed';
}

function buildMeasureSection({ measures }: Permit, { t, timeZone, getUserName }: ExportContext): TableSection {
  return buildListSection({ title: t('permits.measures.title') }, measures, [
    { header: t('exports.fields.rowNumber'), span: 1.4, getText: (_, index) => String(index + 1) },
    { header: t('permits.form.measureText'), span: 11.6, getText: (measure) => formatMeasure(measure, t) },
    {
      header: t('exports.fields.state'),
      span: 3.6,
      getText: (measure) => t(getMeasureStateKey(measure)),
      getVariant: (measure) => (isMeasureComplete(measure) ? undefined : 'danger'),
    },
    { header: t('exports.fields.confirmedBy'), span: 3.4, getText: ({ checkedById }) => getUserName(checkedById) },
    {
      header: t('exports.fields.time'),
      span: TIME_SPAN,
      getText: ({ checkedAt }) => formatTimestamp(checkedAt, timeZone),
    },
  ]);
}

function listApprovalRows(permit: Permit, { t, getUserName }: ExportContext): ApprovalRow[] {
  const decidedRows = permit.approvals.map(({ userId, decision, note, at }): ApprovalRow => ({
    approver: getUserName(userId),
    decisionKey: `permits.states.${decision}`,
    variant: decision === 'approved' ? 'strong' : 'danger',
    note,
    at,
  }));
  const undecidedRows = listUndecidedApproverIds(permit).map((userId): ApprovalRow => ({
    approver: getUserName(userId),
    decisionKey: 'exports.form.noDecision',
    variant: 'danger',
  }));
  const unfilledRows = permit.unfilledRoles.map((role): ApprovalRow => ({
    approver: t(APPROVER_ROLE_KEYS[role]),
    decisionKey: 'permits.people.unfilled',
    note: t('permits.people.unfilledText'),
  }));
  return [...decidedRows, ...undecidedRows, ...unfilledRows];
}

function buildApprovalSection(permit: Permit, context: ExportContext): TableSection {
  const { t, timeZone } = context;
  return buildListSection({ title: t('permits.people.approvals') }, listApprovalRows(permit, context), [
    { header: t('exports.fields.approver'), span: 4, getText: ({ approver }) => approver },
    {
      header: t('exports.fields.decision'),
      span: 4,
      getText: ({ decisionKey }) => t(decisionKey),
      getVariant: ({ variant }) => variant,
    },
    { header: t('common.note'), span: 12, getText: ({ note = null }) => note },
    { header: t('exports.fields.time'), span: TIME_SPAN, getText: ({ at }) => formatTimestamp(at, timeZone) },
  ]);
}

function buildEntrySection({ type, entries }: Permit, { t, timeZone, getUserName }: ExportContext): TableSection {
  const emptyText = type === 'confined_space' ? t('exports.form.noRecords') : undefined;
  const sortedEntries = entries.toSorted((first, second) => compareInstants(first.at, second.at));
  return buildListSection({ title: t('permits.entries.title'), emptyText }, sortedEntries, [
    { header: t('exports.fields.time'), span: TIME_SPAN, getText: ({ at }) => formatTimestamp(at, timeZone) },
    {
      header: t('exports.fields.event'),
      span: 11,
      getText: ({ name, direction }) => t(`permits.entries.events.${direction}`, { name }),
    },
    { header: t('exports.fields.recorder'), span: 9, getText: ({ recorderId }) => getUserName(recorderId) },
  ]);
}

export function buildPermitForm(permit: PermitRow, context: ExportContext): Form {
  const { t, now } = context;
  const state = getEffectiveState(permit, now);
  const gradeBadges = permit.grade ? [t(`permits.grade.names.${permit.grade}`)] : [];
  const isActive = state === 'active';
  return {
    title: t('exports.form.permitTitle', { type: t(`permits.types.${permit.type}`) }),
    number: permit.number,
    badges: [t(`permits.states.${state}`), ...gradeBadges],
    notice: { text: t(isActive ? 'exports.form.activeNotice' : 'exports.form.inactiveNotice'), isWarning: !isActive },
    qrText: permit.number,
    sections: [
      buildWorkSection(permit, context),
      buildGasTestSection(permit, context),
      buildMeasureSection(permit, context),
      buildApprovalSection(permit, context),
      buildEntrySection(permit, context),
      buildHistorySection(permit.history, (action) => `permits.events.${action}`, context),
    ],
  };
}
