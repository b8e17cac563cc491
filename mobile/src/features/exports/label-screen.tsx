import { canExportRecords } from '@plant-safety/domain/exports/export-permissions';
import type { LabelFilter } from '@plant-safety/domain/exports/export-schema';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecords } from '../../session/use-records';
import { compareNames } from '../../ui/compare-text';
import { ChoiceField } from '../../ui/forms/choice-field';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { EmptyState } from '../../ui/states/empty-state';
import { AreaField } from '../areas/area-fields';
import { useDefaultAreaId } from '../areas/use-areas';
import { EquipmentField } from '../equipment/equipment-fields';
import { buildLabelRequest } from './export-actions';
import { ExportFooter } from './export-footer';
import { LabelPreview } from './label-preview';
import { useLabels } from './use-labels';

type LabelScope = keyof LabelFilter;

const LABEL_SCOPES: LabelScope[] = ['areaId', 'routeId', 'equipmentId'];

function RouteField(props: FieldBinding<string | null>): ReactElement {
  const t = useTranslate();
  const routes = useStoredRecords('route').filter(({ archivedAt }) => archivedAt === null);
  return (
    <SelectField
      label={t('routes.route')}
      icon={RECORD_ICONS.route}
      options={routes.sort(compareNames).map(({ id, name }) => ({ value: id, label: name }))}
      emptyText={t('exports.labels.noRoutes')}
      {...props}
    />
  );
}

const SCOPE_FIELDS: Record<LabelScope, ComponentType<FieldBinding<string | null>>> = {
  areaId: AreaField,
  routeId: RouteField,
  equipmentId: EquipmentField,
};

export function LabelScreen({ routeId }: { routeId?: string }): ReactElement {
  const t = useTranslate();
  const title = t('exports.labels.title');
  const [scope, setScope] = useState<LabelScope>(routeId ? 'routeId' : 'areaId');
  const areaId = useDefaultAreaId() ?? undefined;
  const [selectedIds, setSelectedIds] = useState<LabelFilter>({ areaId, routeId });
  const filter: LabelFilter = { [scope]: selectedIds[scope] };
  const selection = useLabels(filter);
  const firstLabel = selection?.labels[0];
  const request = selection && firstLabel ? buildLabelRequest(filter, selection.name, t) : null;
  const emptyStateName = selection ? 'noEquipment' : 'noSelection';
  const ScopeField = SCOPE_FIELDS[scope];

  return (
    <RoleGuard title={title} isAllowed={canExportRecords}>
      <Screen title={title} footer={<ExportFooter label={t('exports.sharePdf')} request={request} />}>
        <ChoiceField
          label={t('exports.labels.scope')}
          columnCount={LABEL_SCOPES.length}
          options={LABEL_SCOPES.map((value) => ({ value, label: t(`exports.labels.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
        <ScopeField
          value={selectedIds[scope] ?? null}
          onChange={(id) => setSelectedIds({ ...selectedIds, [scope]: id })}
        />
        {selection && firstLabel ? (
          <LabelPreview label={firstLabel} labelCount={selection.labels.length} />
        ) : (
          <EmptyState
            icon={QrCodeIcon}
            title={t(`exports.labels.${emptyStateName}.title`)}
            text={t(`exports.labels.${emptyStateName}.text`)}
          />
        )}
      </Screen>
    </RoleGuard>
  );
}
