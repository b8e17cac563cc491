import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { countAssignments } from '@plant-safety/domain/training/training-progress';
import type { TrainingStatus } from '@plant-safety/domain/training/training-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { StatisticCard } from '../../ui/statistic-card';

export function LearnerSummary({
  classHours,
  statuses,
}: {
  classHours: number;
  statuses: TrainingStatus[];
}): ReactElement {
  const t = useTranslate();
  const { passCount, assignmentCount } = countAssignments(statuses);
  return (
    <StatisticCard
      statistics={[
        { label: t('training.record.hoursThisYear'), value: formatDecimal(classHours) },
        { label: t('training.record.coursesPassed'), value: `${passCount} / ${assignmentCount}` },
      ]}
    />
  );
}
