import { isHazardOverdue } from '@plant-safety/domain/hazards/hazard-status';
import { getRoundState } from '@plant-safety/domain/rounds/round-status';
import { isTrainingOverdue } from '@plant-safety/domain/training/training-status';
import { isWorkOrderOverdue } from '@plant-safety/domain/work-orders/work-order-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { Column, Row } from '../../ui/layout';
import { CountTile } from './count-tile';
import type { Tasks } from './use-tasks';

export function TaskCounts({
  tasks: { rounds, permits, hazards, workOrders, courses },
}: {
  tasks: Tasks;
}): ReactElement {
  const t = useTranslate();
  const now = useNow();
  return (
    <Column gap="sm">
      <Row align="stretch">
        <CountTile
          label={t('home.counts.rounds')}
          recordType="round"
          count={rounds.length}
          overdueCount={rounds.filter((round) => getRoundState(round, now) === 'overdue').length}
          view="mine"
        />
        <CountTile label={t('home.counts.permits')} recordType="permit" count={permits.length} view="awaiting" />
      </Row>
      <Row align="stretch" wrap>
        <CountTile
          label={t('home.counts.hazards')}
          recordType="hazard"
          count={hazards.length}
          overdueCount={hazards.filter((hazard) => isHazardOverdue(hazard, now)).length}
          view="mine"
          isNarrow
        />
        <CountTile
          label={t('home.counts.workOrders')}
          recordType="work_order"
          count={workOrders.length}
          overdueCount={workOrders.filter((workOrder) => isWorkOrderOverdue(workOrder, now)).length}
          view="mine"
          isNarrow
        />
        <CountTile
          label={t('home.counts.training')}
          recordType="course"
          count={courses.length}
          overdueCount={courses.filter(isTrainingOverdue).length}
          view="due"
          isNarrow
        />
      </Row>
    </Column>
  );
}
