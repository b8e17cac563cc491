import { createParameterTrend } from '@plant-safety/domain/process-cards/parameter-trend';
import type { Parameter } from '@plant-safety/domain/process-cards/process-card-schema';
import type { Trend } from '@plant-safety/domain/rounds/round-schema';
import { formatLimits } from '@plant-safety/locales/reading-formatter';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge, TagBadge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { FactLine } from '../../ui/fact-list';
import { StatusLine } from '../../ui/records/status-line';
import { Text } from '../../ui/text';
import { ReadingBadge } from '../rounds/round-badges';
import { TrendCard } from '../rounds/trend-card';

interface ParameterCardProps {
  parameter: Parameter;
  points: Trend['points'];
  isOnRoute: boolean;
}

export function ParameterCard({ parameter, points, isOnRoute }: ParameterCardProps): ReactElement {
  const t = useTranslate();
  const { formatDateTime } = useTimeFormatter();
  const equipment = useStoredRecord('equipment', parameter.equipmentId);
  const trend = createParameterTrend(parameter, points);
  const lastPoint = points.at(-1);
  const details = (
    <>
      <StatusLine detail={lastPoint ? formatDateTime(lastPoint.at) : t('processCards.parameter.noReading')}>
        {equipment && <TagBadge tag={equipment.tag} />}
        {lastPoint && <ReadingBadge abnormal={trend.abnormal} drifting={trend.drifting} />}
        {!isOnRoute && <Badge tone="warning" label={t('processCards.parameter.notOnRoute')} />}
      </StatusLine>
      <FactLine label={t('processCards.parameter.range')} value={formatLimits(parameter, t)} />
      <FactLine label={t('processCards.parameter.consequence')} value={parameter.consequence} />
      <FactLine label={t('processCards.parameter.response')} value={parameter.response} />
    </>
  );
  if (lastPoint) return <TrendCard trend={trend}>{details}</TrendCard>;
  return (
    <Card>
      <Text variant="bodyStrong">{parameter.name}</Text>
      {details}
    </Card>
  );
}
