import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { joinFacts, Text } from '../../ui/text';
import { touchTarget } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { RiskScoreTile } from './risk-score-tile';

/** Links to the risk point from another record's detail screen. */
export function RiskPointLinkRow({ riskPointId }: { riskPointId: string }): ReactElement | null {
  const t = useTranslate();
  const riskPoint = useStoredRecord('risk_point', riskPointId);
  if (!riskPoint) return null;
  return (
    <ListRow
      title={riskPoint.name}
      subtitle={joinFacts(t('riskPoints.riskPoint'), t(`riskPoints.levels.${riskPoint.level}`))}
      leading={<RiskScoreTile assessment={riskPoint} />}
      onPress={() => openRecord('risk_point', riskPointId)}
    />
  );
}

/** Tells the inspector why a checkpoint exists. */
export function ControlledRiskLine({ riskPointId }: { riskPointId: string | null }): ReactElement | null {
  const t = useTranslate();
  const riskPoint = useStoredRecord('risk_point', riskPointId);
  if (!riskPoint) return null;
  const level = t(`riskPoints.levels.${riskPoint.level}`).toLowerCase();
  return (
    <Touchable onPress={() => openRecord('risk_point', riskPoint.id)}>
      <Row style={{ minHeight: touchTarget.minimum }}>
        <Icon icon={RECORD_ICONS.risk_point} />
        <Text variant="secondary">{t('riskPoints.controlledRisk', { name: riskPoint.name, level })}</Text>
      </Row>
    </Touchable>
  );
}
