import { canEditProcessCards } from '@plant-safety/domain/process-cards/process-card-permissions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { compareNames } from '../../ui/compare-text';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { ProcessCardRow } from './process-card-rows';

export function ProcessCardListScreen(): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');
  const canEdit = canEditProcessCards(useCurrentUser());
  return (
    <RecordListScreen
      title={t('processCards.title')}
      recordType="process_card"
      views={[
        { key: 'active', label: t('processCards.inForce'), matches: (card) => card.archivedAt === null },
        { key: 'archived', label: t('common.archived'), matches: (card) => card.archivedAt !== null },
      ]}
      compareRecords={compareNames}
      searchPlaceholder={t('processCards.searchPlaceholder')}
      getSearchTexts={(card) => [
        card.name,
        ...card.parameters.flatMap(({ name, equipmentId }) => [name, equipmentTable.get(equipmentId ?? '')?.tag]),
      ]}
      getAreaId={(card) => card.areaId}
      renderRow={(card) => <ProcessCardRow card={card} />}
      emptyIcon={RECORD_ICONS.process_card}
      emptyText={t('processCards.emptyText')}
      createAction={canEdit && { label: t('processCards.add'), onPress: () => router.push('/process-cards/new') }}
    />
  );
}
