import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import type { Result } from '@plant-safety/domain/rounds/round-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords, useOnlineList } from '../../session/use-online-query';
import { openRecord } from '../../ui/navigation';
import { OnlineListCard } from '../../ui/records/online-list-card';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { HazardRow } from '../hazards/hazard-rows';
import { PermitRow } from '../permits/permit-rows';
import { ResultRow } from '../rounds/result-rows';
import { sortNewestResultFirst, useStoredResults } from './use-equipment-results';

export function EquipmentInspections({ equipment }: { equipment: Equipment }): ReactElement {
  const t = useTranslate();
  const history = useOnlineList<Result>('/results', { equipmentId: equipment.id });
  const resultsById = new Map(
    [...useStoredResults(equipment.id), ...history.items].map((result) => [result.id, result]),
  );
  return (
    <OnlineListCard
      list={{ ...history, items: sortNewestResultFirst([...resultsById.values()]) }}
      renderRow={(result) => (
        <ResultRow result={result} hasTag={false} onPress={() => openRecord('round', result.roundId)} />
      )}
      emptyIcon={RECORD_ICONS.round}
      emptyText={t('rounds.history.emptyText')}
    />
  );
}

export function EquipmentHazards({ equipment }: { equipment: Equipment }): ReactElement {
  const hazards = useLinkedRecords('hazard', { equipmentId: equipment.id });
  return (
    <OnlineListCard
      list={hazards}
      renderRow={(hazard) => <HazardRow hazard={hazard} />}
      emptyIcon={RECORD_ICONS.hazard}
    />
  );
}

export function EquipmentPermits({ equipment }: { equipment: Equipment }): ReactElement {
  const permits = useLinkedRecords('permit', { equipmentId: equipment.id });
  return (
    <OnlineListCard
      list={permits}
      renderRow={(permit) => <PermitRow permit={permit} />}
      emptyIcon={RECORD_ICONS.permit}
    />
  );
}
