import { assessRisk, type RiskCell } from '@plant-safety/domain/risk-points/risk-level';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RiskScoreTile } from './risk-score-tile';

export function RiskScoreCard({ likelihood, severity }: RiskCell): ReactElement {
  const t = useTranslate();
  const assessment = assessRisk({ likelihood, severity });
  return (
    <Card>
      <Row gap="md" aria-live="polite">
        <RiskScoreTile assessment={assessment} isLarge />
        <Column fill gap="none">
          <Text variant="title">{t(`riskPoints.levels.${assessment.level}`)}</Text>
          <Text variant="secondary">{t('riskPoints.formula', { likelihood, severity })}</Text>
        </Column>
      </Row>
    </Card>
  );
}
