import { canEditProcessCards } from '@plant-safety/domain/process-cards/process-card-permissions';
import type { ProcessCard } from '@plant-safety/domain/process-cards/process-card-schema';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecord } from '../../session/use-records';
import { Badge } from '../../ui/badge';
import { ChipBar } from '../../ui/chips';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { useArchiveAction } from '../../ui/records/use-archive-action';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { ParameterOverview } from './parameter-overview';
import { RevisionHistory } from './revision-history';

function ProcessCardDetail({ card }: { card: ProcessCard }): ReactElement {
  const t = useTranslate();
  const area = useStoredRecord('area', card.areaId);
  const canEdit = canEditProcessCards(useCurrentUser()) && card.archivedAt === null;
  const [showsRevisions, setShowsRevisions] = useState(false);
  const archiveAction = useArchiveAction({
    recordType: 'process_card',
    recordId: card.id,
    title: t('processCards.archive'),
    text: t('processCards.archiveText'),
  });
  const Content = showsRevisions ? RevisionHistory : ParameterOverview;
  const tabOptions = [
    { value: false, label: t('processCards.parameters') },
    { value: true, label: t('processCards.revisions.title') },
  ];
  const reviseButton = {
    label: t('processCards.revise'),
    icon: Pencil,
    onPress: () => router.push(`/process-cards/${card.id}/edit`),
  };

  return (
    <Screen
      title={t('processCards.card')}
      menuItems={[canEdit && archiveAction.menuItem]}
      footer={canEdit && <ActionFooter buttons={[reviseButton]} />}
    >
      <RecordHeading title={card.name} subtitle={area?.name}>
        {card.archivedAt ? (
          <Badge label={t('common.archived')} />
        ) : (
          <Badge tone="success" label={t('processCards.inForce')} />
        )}
        <Badge label={t('processCards.revisions.number', { version: card.version })} />
      </RecordHeading>
      <ChipBar options={tabOptions} value={showsRevisions} onChange={setShowsRevisions} />
      {/* A new revision remounts the content, which repeats its online read. */}
      <Content key={card.version} card={card} />
      {archiveAction.sheet}
    </Screen>
  );
}

export function ProcessCardDetailScreen({ cardId }: { cardId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="process_card" recordId={cardId} title={t('processCards.card')}>
      {(card) => <ProcessCardDetail card={card} />}
    </RecordLoader>
  );
}
