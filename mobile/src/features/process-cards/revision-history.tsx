import type { ProcessCard, Revision } from '@plant-safety/domain/process-cards/process-card-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Column } from '../../ui/layout';
import { ListSection } from '../../ui/list-section';
import { ErrorState } from '../../ui/states/error-state';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { joinFacts, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ParameterChangeRow } from './parameter-change-row';

function RevisionSection({ revision }: { revision: Revision }): ReactElement {
  const t = useTranslate();
  const { formatDateTime } = useTimeFormatter();
  const author = useStoredRecord('user', revision.userId);
  return (
    <ListSection title={t('processCards.revisions.number', { version: revision.version })}>
      <Column gap="xs" style={{ padding: spacing.lg }}>
        <Text selectable>{revision.reason ?? t('processCards.revisions.first')}</Text>
        <Text variant="secondary">{joinFacts(author?.name, formatDateTime(revision.at))}</Text>
      </Column>
      {revision.changes.map((change) => (
        <ParameterChangeRow key={change.parameter.id} change={change} />
      ))}
    </ListSection>
  );
}

export function RevisionHistory({ card }: { card: ProcessCard }): ReactElement {
  const { data: revisions, error, refetch } = useOnlineQuery<Revision[]>(`/process-cards/${card.id}/revisions`);
  if (!revisions) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingSkeleton />;
  return (
    <>
      {revisions.map((revision) => (
        <RevisionSection key={revision.version} revision={revision} />
      ))}
    </>
  );
}
