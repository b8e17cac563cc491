import { isHazardOpen } from '@plant-safety/domain/hazards/hazard-status';
import type { Result } from '@plant-safety/domain/rounds/round-schema';
import { compareInstants } from '@plant-safety/domain/time/instant';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords, useOnlineList, type OnlineList } from '../../session/use-online-query';
import { useStoredRecords } from '../../session/use-records';
import { Card, ListCard } from '../../ui/card';
import { openRecord } from '../../ui/navigation';
import { OnlineListCard } from '../../ui/records/online-list-card';
import { OnlineListFooter } from '../../ui/records/online-list-states';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { HazardLinkRow } from '../hazards/hazard-rows';
import { ResultRow } from '../rounds/result-rows';

/** The one-row loading, offline and empty states of a section. */
function SectionPlaceholder({ list, emptyText }: { list: OnlineList<unknown>; emptyText: string }): ReactElement {
  if (list.isLoading || list.error) return <OnlineListFooter list={list} />;
  return (
    <Card>
      <Text color="textSecondary">{emptyText}</Text>
    </Card>
  );
}

/** The last result of each checkpoint, so that a normal result never hides an abnormal one beside it. */
export function LastCheckSection({ riskPointId }: { riskPointId: string }): ReactElement {
  const t = useTranslate();
  const serverResults = useOnlineList<Result>('/results', { riskPointId });
  const storedResults = useStoredRecords('round').flatMap((round) =>
    round.results.filter((result) => result.riskPointId === riskPointId),
  );
  const results = [...serverResults.items]
    .reverse()
    .concat(storedResults)
    .sort((first, second) => compareInstants(first.at, second.at));
  const lastResults = [...new Map(results.map((result) => [result.checkpointId, result])).values()];
  return (
    <Section title={t('riskPoints.lastCheck')}>
      {lastResults.length > 0 ? (
        <ListCard>
          {lastResults.map((result) => (
            <ResultRow key={result.id} result={result} onPress={() => openRecord('round', result.roundId)} />
          ))}
        </ListCard>
      ) : (
        <SectionPlaceholder list={serverResults} emptyText={t('riskPoints.neverChecked')} />
      )}
    </Section>
  );
}

/** Open hazards first. */
export function RiskHazardSection({ riskPointId }: { riskPointId: string }): ReactElement {
  const t = useTranslate();
  const hazards = useLinkedRecords('hazard', { riskPointId });
  const items = [...hazards.items].sort((first, second) => Number(isHazardOpen(second)) - Number(isHazardOpen(first)));
  return (
    <Section title={t('hazards.title')}>
      {items.length > 0 ? (
        <OnlineListCard
          list={{ ...hazards, items }}
          renderRow={(hazard) => <HazardLinkRow hazard={hazard} />}
          emptyIcon={RECORD_ICONS.hazard}
        />
      ) : (
        <SectionPlaceholder list={hazards} emptyText={t('riskPoints.noHazards')} />
      )}
    </Section>
  );
}
