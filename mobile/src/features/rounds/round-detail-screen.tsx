import type { Result, Round } from '@plant-safety/domain/rounds/round-schema';
import {
  getLatestResults,
  isAmendment,
  isRoundOpen,
  listEmptyCheckpoints,
} from '@plant-safety/domain/rounds/round-status';
import { formatResultValue } from '@plant-safety/locales/reading-formatter';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords } from '../../session/use-online-query';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Card, ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { openRecord } from '../../ui/navigation';
import { PhotoCover } from '../../ui/photos/photo-cover';
import { RecordHeading } from '../../ui/records/record-heading';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordLoader } from '../../ui/records/record-loader';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { joinFacts, Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { HazardLinkRow } from '../hazards/hazard-rows';
import { CheckpointLinks } from '../routes/checkpoint-links';
import { CheckpointRow } from '../routes/route-rows';
import { useUserNameFormatter } from '../users/use-user-name-formatter';
import { ResultRow } from './result-rows';
import { RoundBadges } from './round-badges';
import { openRoundRun } from './round-navigation';
import { useCanRunRound, useProgressText } from './use-rounds';

function ResultCounts({ results }: { results: Result[] }): ReactElement {
  const t = useTranslate();
  const categories: { label: string; color: ColorName; matches(result: Result): boolean }[] = [
    {
      label: t('rounds.result.normal'),
      color: 'success',
      matches: ({ abnormal, value }) => !abnormal && value !== null,
    },
    { label: t('rounds.result.abnormal'), color: 'danger', matches: ({ abnormal }) => abnormal },
    { label: t('rounds.result.skipped'), color: 'warning', matches: ({ value }) => value === null },
  ];
  return (
    <Card>
      <Row align="flex-start">
        {categories.map(({ label, color, matches }) => {
          const resultCount = results.filter(matches).length;
          return (
            <Column key={label} fill gap="none" align="center">
              <Text variant="largeTitle" color={resultCount > 0 ? color : 'textSecondary'}>
                {resultCount}
              </Text>
              <Text variant="secondary" align="center">
                {label}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

/** The result that counts, with the earlier results and all photos of its checkpoint. */
function CheckpointResults({ round, latestResult }: { round: Round; latestResult: Result }): ReactElement {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const { formatShortDateTime } = useTimeFormatter();
  const results = round.results.filter(({ checkpointId }) => checkpointId === latestResult.checkpointId);
  const earlierResults = results.slice(0, -1).filter((result) => !isAmendment(latestResult, result));
  const photoUrls = [...new Set(results.flatMap((result) => result.photoUrls))];
  return (
    <ResultRow result={latestResult}>
      {earlierResults.map((result) => (
        <Text key={result.id} variant="caption">
          {t('rounds.result.earlier', {
            value: formatResultValue(result, t),
            name: formatNames(result.userId),
            time: formatShortDateTime(result.at),
          })}
        </Text>
      ))}
      {photoUrls.length > 0 && (
        <Row>
          <PhotoCover label={t('outbox.photo')} urls={photoUrls} />
        </Row>
      )}
    </ResultRow>
  );
}

function RoundDetail({ round }: { round: Round }): ReactElement {
  const t = useTranslate();
  const { now, formatShortDateTime, formatDateTime } = useTimeFormatter();
  const area = useStoredRecord('area', round.areaId);
  const assignee = useStoredRecord('user', round.assigneeId);
  const hazards = useLinkedRecords('hazard', { roundId: round.id }).items;
  const canRun = useCanRunRound(round);
  const progressText = useProgressText(round);
  const results = [...getLatestResults(round).values()];
  const checkpoints = useStoredRecord('route', round.routeId)?.checkpoints ?? [];
  const emptyCheckpoints = round.state === 'done' ? [] : listEmptyCheckpoints(round, checkpoints);
  const timeText = round.completedAt
    ? formatDateTime(round.completedAt)
    : t('rounds.due', { time: formatShortDateTime(round.dueAt) });
  const runButton = {
    label: t(round.startedAt ? 'rounds.continue' : 'rounds.start'),
    onPress: () => openRoundRun(round.id),
  };
  // An inspector who was offline can have started a round that was cancelled meanwhile.
  const isRunnable = isRoundOpen(round, now) || (round.state === 'cancelled' && round.startedAt !== null);
  const isUpcoming = round.state === 'pending' && round.opensAt > now;

  return (
    <Screen
      title={t('rounds.round')}
      menuItems={[
        canRun && round.state === 'done' && { label: t('rounds.correct'), icon: Pencil, onPress: runButton.onPress },
      ]}
      footer={
        <ActionFooter
          buttons={canRun && isRunnable ? [runButton] : []}
          waitingText={isUpcoming ? t('rounds.opens', { time: formatShortDateTime(round.opensAt) }) : null}
        />
      }
    >
      <RecordHeading title={round.routeName} subtitle={joinFacts(area?.name, assignee?.name, timeText)}>
        <RoundBadges round={round} now={now} />
      </RecordHeading>
      {results.length > 0 && <ResultCounts results={results} />}
      <ListCard>
        {hazards.map((hazard) => (
          <HazardLinkRow key={hazard.id} hazard={hazard} />
        ))}
      </ListCard>
      <ListSection title={t('routes.checkpoints')} detail={round.state === 'done' ? undefined : progressText}>
        {results.map((result) => (
          <CheckpointResults key={result.id} round={round} latestResult={result} />
        ))}
        {emptyCheckpoints.map((checkpoint) => (
          <CheckpointRow key={checkpoint.id} checkpoint={checkpoint} index={checkpoints.indexOf(checkpoint)} />
        ))}
      </ListSection>
      <ListCard>
        <ListRow
          title={t('routes.route')}
          subtitle={round.routeName}
          leading={<IconTile icon={RECORD_ICONS.route} />}
          onPress={() => openRecord('route', round.routeId)}
        />
      </ListCard>
      <CheckpointLinks sources={[...results, ...emptyCheckpoints]} />
    </Screen>
  );
}

export function RoundDetailScreen({ roundId }: { roundId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="round" recordId={roundId} title={t('rounds.round')}>
      {(round) => <RoundDetail round={round} />}
    </RecordLoader>
  );
}
