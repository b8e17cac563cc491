import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { useMemo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useRecordTable, useStoredRecord } from '../../session/use-records';
import { SelectField, type SelectFieldProps } from '../../ui/forms/select-field';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { joinFacts } from '../../ui/text';
import { RiskScoreTile } from './risk-score-tile';
import { useActiveRiskPoints } from './use-risk-points';

interface RiskPointFieldProps extends Omit<SelectFieldProps<string>, 'options' | 'label'> {
  /** This equipment's risk points are listed first, then this area's. */
  preferredEquipmentId?: string | null;
  preferredAreaId?: string | null;
}

export function RiskPointField({ preferredEquipmentId, preferredAreaId, ...props }: RiskPointFieldProps): ReactElement {
  const t = useTranslate();
  const areas = useRecordTable('area');
  const activeRiskPoints = useActiveRiskPoints();
  const selectedRiskPoint = useStoredRecord('risk_point', props.value);

  const options = useMemo(() => {
    function getRelevance({ equipmentIds, areaId }: RiskPoint): number {
      if (preferredEquipmentId && equipmentIds.includes(preferredEquipmentId)) return 2;
      return areaId === preferredAreaId ? 1 : 0;
    }
    const archivedSelection = selectedRiskPoint?.archivedAt ? [selectedRiskPoint] : [];
    return [...activeRiskPoints, ...archivedSelection]
      .sort((first, second) => getRelevance(second) - getRelevance(first))
      .map((riskPoint) => ({
        value: riskPoint.id,
        label: riskPoint.name,
        description: joinFacts(t(`riskPoints.levels.${riskPoint.level}`), areas.get(riskPoint.areaId)?.name),
        leading: <RiskScoreTile assessment={riskPoint} />,
      }));
  }, [activeRiskPoints, selectedRiskPoint, preferredEquipmentId, preferredAreaId, areas, t]);

  return (
    <SelectField
      label={t('riskPoints.riskPoint')}
      icon={RECORD_ICONS.risk_point}
      options={options}
      emptyText={t('riskPoints.pickerEmptyText')}
      isOptional
      {...props}
    />
  );
}
