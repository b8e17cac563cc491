import { getMonthPeriod, type Period } from '@plant-safety/domain/exports/export-periods';
import { canExportRecords } from '@plant-safety/domain/exports/export-permissions';
import {
  LEDGER_RESOURCES,
  SPREADSHEET_FORMATS,
  type ExportFormat,
  type LedgerResource,
} from '@plant-safety/domain/exports/export-schema';
import { PERMIT_TYPES, type PermitType } from '@plant-safety/domain/permits/permit-schema';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { ListCard } from '../../ui/card';
import { FieldFrame, type FieldBinding } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';
import { IconTile, type IconComponent } from '../../ui/icon';
import { CheckRow } from '../../ui/list-row';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { AreaField } from '../areas/area-fields';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ExportFooter } from './export-footer';
import { isPeriodReversed, PeriodField } from './period-field';
import type { ExportRequest } from './use-share-export';

/** These list what the plant has now, so they are exported whole. */
const REGISTERS: LedgerResource[] = ['equipment', 'risk-points'];
const FORMAT_ICONS: Record<ExportFormat, IconComponent> = { pdf: Printer, xlsx: FileSpreadsheet, csv: FileText };

function FormatField({ hasPdf, value, onChange }: FieldBinding<ExportFormat> & { hasPdf: boolean }): ReactElement {
  const t = useTranslate();
  const formats: readonly ExportFormat[] = hasPdf ? ['pdf', ...SPREADSHEET_FORMATS] : SPREADSHEET_FORMATS;
  return (
    <FieldFrame label={t('exports.format')}>
      <ListCard>
        {formats.map((format) => (
          <CheckRow
            key={format}
            role="radio"
            title={t(`exports.formats.${format}.name`)}
            subtitle={t(`exports.formats.${format}.summary`)}
            leading={<IconTile icon={FORMAT_ICONS[format]} tone={format === value ? 'brand' : 'neutral'} />}
            value={format === value}
            onChange={() => onChange(format)}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

function LedgerExport({ resource }: { resource: LedgerResource }): ReactElement {
  const t = useTranslate();
  const { today } = useTimeFormatter();
  const title = t(`exports.ledgers.${resource}`);
  const isPermitLedger = resource === 'permits';
  const hasPeriod = !REGISTERS.includes(resource);
  const [period, setPeriod] = useState<Period | null>(hasPeriod ? getMonthPeriod(today, 0) : null);
  const [type, setType] = useState<PermitType | null>(null);
  const [areaId, setAreaId] = useState<string | null>(null);
  const [format, setFormat] = useState<ExportFormat>(isPermitLedger ? 'pdf' : 'xlsx');
  const area = useStoredRecord('area', areaId);
  const request: ExportRequest = {
    path: format === 'pdf' ? '/exports/permit-forms' : `/exports/${resource}`,
    query: { ...period, areaId, type, format: format === 'pdf' ? null : format },
    nameParts: [title, type && t(`permits.types.${type}`), period?.from, period?.to, area?.name],
    format,
  };

  return (
    <Screen
      title={title}
      footer={<ExportFooter label={t('exports.export')} request={isPeriodReversed(period) ? null : request} />}
    >
      {hasPeriod && <PeriodField value={period} onChange={setPeriod} />}
      {isPermitLedger && (
        <SelectField
          label={t('exports.fields.permitType')}
          icon={RECORD_ICONS.permit}
          placeholder={t('exports.allTypes')}
          isOptional
          options={PERMIT_TYPES.map((value) => ({ value, label: t(`permits.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      )}
      <AreaField isOptional placeholder={t('areas.all')} value={areaId} onChange={setAreaId} />
      <FormatField hasPdf={isPermitLedger} value={format} onChange={setFormat} />
    </Screen>
  );
}

export function LedgerExportScreen({ resourceName }: { resourceName: string }): ReactElement {
  const t = useTranslate();
  const resource = LEDGER_RESOURCES.find((candidate) => candidate === resourceName);
  if (!resource) return <NotFoundScreen />;
  return (
    <RoleGuard title={t('exports.title')} isAllowed={canExportRecords}>
      <LedgerExport key={resource} resource={resource} />
    </RoleGuard>
  );
}
