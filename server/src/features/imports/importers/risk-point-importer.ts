import { randomUUID } from 'node:crypto';
import { RISK_RATINGS } from '@plant-safety/domain/risk-points/risk-level';
import {
  hasRequiredMeasures,
  riskPointSchema,
  type RiskPoint,
} from '@plant-safety/domain/risk-points/risk-point-schema';
import { createRiskPoint, reviseRiskPoint } from '@plant-safety/domain/risk-points/risk-point-transitions';
import { listWorkingSetRiskPoints } from '../../risk-points/risk-point-repository';
import { mapInBatches } from '../batch-iterator';
import { upsertRiskPoints } from '../record-writers';
import { createNameIndex, getMatchKey, getQualifiedName, isUnarchived } from '../matching/name-index';
import { loadEquipmentResolver, loadUserResolver, type ReferenceResolver } from '../matching/reference-resolver';
import { createChoiceParser, listTranslations, splitText } from '../tables/cell-parsers';
import type { ImportColumns } from '../tables/header-matcher';
import type { ImportRow } from '../tables/import-row';
import { createDuplicateCheck } from '../tables/row-groups';
import { createPlan, getAction, type PlannedRecord } from './import-plan';
import type { ImportContext, Importer, ImportPlan } from './importer-types';
import { AREA_COLUMN, EQUIPMENT_COLUMN } from './shared-columns';

const COLUMNS = {
  name: {
    getHeader: (t) => t('riskPoints.riskPoint'),
    aliases: ['Risk point name', '风险点名称', 'Risk', '风险描述', '名称'],
    isRequired: true,
  },
  area: AREA_COLUMN,
  likelihood: { getHeader: (t) => t('riskPoints.likelihood'), aliases: ['Probability', 'L'], isRequired: true },
  severity: { getHeader: (t) => t('riskPoints.severity'), aliases: ['严重程度', '严重度', 'S'], isRequired: true },
  measures: { getHeader: (t) => t('riskPoints.measures'), aliases: ['Controls', '控制措施', '措施'] },
  equipment: EQUIPMENT_COLUMN,
  owner: { getHeader: (t) => t('riskPoints.owner'), aliases: ['管控责任人', '负责人'] },
} satisfies ImportColumns;

type Column = keyof typeof COLUMNS;
type RiskFields = Pick<RiskPoint, 'likelihood' | 'severity' | 'measures' | 'equipmentIds' | 'ownerId'>;

interface RiskContext extends ImportContext {
  equipment: ReferenceResolver;
  users: ReferenceResolver;
}

const { shape } = riskPointSchema;

const parseLikelihood = createChoiceParser(RISK_RATINGS, (rating) =>
  listTranslations((t) => t(`riskPoints.likelihoods.${rating}`)),
);
const parseSeverity = createChoiceParser(RISK_RATINGS, (rating) =>
  listTranslations((t) => t(`riskPoints.severities.${rating}`)),
);

/** Each line is a measure. A stored measure may have several lines, so equal lines keep the stored measures. */
function readMeasures(row: ImportRow<Column>, storedMeasures: string[] = []): string[] {
  const lines = splitText(row.readText('measures') ?? '', '\n');
  const storedLines = storedMeasures.flatMap((measure) => splitText(measure, /[\r\n]/));
  if (lines.length === 0 || lines.join('\n') === storedLines.join('\n')) return storedMeasures;
  return row.validateValue('measures', shape.measures, lines) ?? [];
}

function readFields(context: RiskContext, row: ImportRow<Column>, stored?: RiskPoint): RiskFields | undefined {
  const likelihood =
    row.readValue('likelihood', parseLikelihood, 'invalid_rating') ?? row.addError('likelihood', 'required');
  const severity = row.readValue('severity', parseSeverity, 'invalid_rating') ?? row.addError('severity', 'required');
  const measures = readMeasures(row, stored?.measures);
  const equipmentIds = context.equipment.readIds(row, 'equipment', stored?.equipmentIds) ?? stored?.equipmentIds ?? [];
  row.validateValue('equipment', shape.equipmentIds, equipmentIds);
  const ownerId = context.users.readId(row, 'owner', stored?.ownerId) ?? stored?.ownerId ?? context.actor.id;
  if (!likelihood || !severity) return undefined;
  const fields = { likelihood, severity, measures, equipmentIds, ownerId };
  return hasRequiredMeasures(fields) ? fields : row.addError('measures', 'measure_required');
}

function isRowEqualTo(context: RiskContext, row: ImportRow<Column>, riskPoint: RiskPoint): boolean {
  const rowCopy = row.clone();
  const fields = readFields(context, rowCopy, riskPoint);
  return fields !== undefined && rowCopy.errors.length === 0 && getAction(riskPoint, fields) === 'unchanged';
}

async function planImport(importContext: ImportContext, rows: ImportRow<Column>[]): Promise<ImportPlan> {
  const equipment = await loadEquipmentResolver(importContext);
  const context = { ...importContext, equipment, users: await loadUserResolver(importContext) };
  const storedRiskPoints = await listWorkingSetRiskPoints(context, null);
  const findRiskPoints = createNameIndex(storedRiskPoints.filter(isUnarchived), getQualifiedName);
  const checkDuplicate = createDuplicateCheck<Column>('name');

  function planRow(row: ImportRow<Column>): PlannedRecord<RiskPoint> | undefined {
    const name = row.readRequiredText('name', shape.name);
    const area = context.areas.readArea(row);
    if (!name || !area) return undefined;

    const identity = { name, areaId: area.id };
    const matches = findRiskPoints(getQualifiedName(identity));
    // The app allows equal names. A row can then restate one of these risk points, but not identify one to update.
    const isAmbiguous = matches.length > 1;
    const stored = isAmbiguous ? matches.find((match) => isRowEqualTo(context, row, match)) : matches[0];
    if (isAmbiguous && !stored) return row.addError('name', 'ambiguous_record');
    if (!isAmbiguous) checkDuplicate(row, stored?.id ?? getMatchKey(getQualifiedName(identity)));

    const fields = readFields(context, row, stored);
    if (!fields) return undefined;
    const record = stored
      ? reviseRiskPoint(stored, fields)
      : createRiskPoint({ id: randomUUID(), ...identity, ...fields }, context);
    return { record, change: { action: getAction(stored, fields), name, areaName: area.name } };
  }

  return createPlan(await mapInBatches(rows, planRow), (records) => upsertRiskPoints(context.transaction, records));
}

export const riskPointImporter: Importer<Column> = {
  table: 'riskPoints',
  columns: COLUMNS,
  planImport,
  listExampleRows: (t) => [
    {
      name: t('imports.examples.riskPoint'),
      area: t('imports.examples.area'),
      likelihood: 3,
      severity: 4,
      measures: t('imports.examples.measures'),
    },
  ],
};
