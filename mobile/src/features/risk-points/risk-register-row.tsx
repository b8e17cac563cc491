import { isUncovered } from '@plant-safety/domain/risk-points/risk-coverage';
import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { joinFacts, Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { RiskScoreTile } from './risk-score-tile';

function Flag({ color, text }: { color: ColorName; text: string }): ReactElement {
  return (
    <>
      {' · '}
      <Text variant="label" color={color}>
        {text}
      </Text>
    </>
  );
}

interface RiskRegisterRowProps {
  riskPoint: RiskPoint;
  routeCounts: Map<string, number>;
  openHazardCount: number;
}

export function RiskRegisterRow({ riskPoint, routeCounts, openHazardCount }: RiskRegisterRowProps): ReactElement {
  const t = useTranslate();
  const routeCount = routeCounts.get(riskPoint.id) ?? 0;
  return (
    <ListRow
      title={riskPoint.name}
      leading={<RiskScoreTile assessment={riskPoint} />}
      onPress={() => openRecord('risk_point', riskPoint.id)}
    >
      <Text variant="secondary">
        {joinFacts(
          t('riskPoints.measureCount', { count: riskPoint.measures.length }),
          routeCount > 0 && openHazardCount === 0 && t('riskPoints.routeCount', { count: routeCount }),
        )}
        {isUncovered(riskPoint, routeCounts) && <Flag color="warning" text={t('riskPoints.uncovered.flag')} />}
        {openHazardCount > 0 && (
          <Flag color="danger" text={t('riskPoints.openHazardCount', { count: openHazardCount })} />
        )}
      </Text>
    </ListRow>
  );
}
