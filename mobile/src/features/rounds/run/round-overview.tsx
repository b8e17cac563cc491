import { getLatestResults, listEmptyCheckpoints } from '@plant-safety/domain/rounds/round-status';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../session/use-account';
import { useStoredRecord } from '../../../session/use-records';
import { useSession } from '../../../session/use-session';
import { Button } from '../../../ui/button';
import { CardList } from '../../../ui/card-list';
import { playHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Screen, ScreenFooter } from '../../../ui/screens/screen';
import { joinFacts } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { showSuccessToast } from '../../../ui/toast';
import { ResultRow } from '../result-rows';
import { roundCommands } from '../round-commands';
import { useProgressText } from '../use-rounds';
import type { RoundRun } from './use-round-run';

function EmptyCheckpointRow({
  checkpoint,
  isHighlighted,
  onPress,
}: {
  checkpoint: Checkpoint;
  isHighlighted: boolean;
  onPress(): void;
}): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const equipment = useStoredRecord('equipment', checkpoint.equipmentId);
  return (
    <View style={isHighlighted && { backgroundColor: colors.dangerSurface }}>
      <ListRow
        title={checkpoint.name}
        titleColor={isHighlighted ? 'danger' : 'text'}
        subtitle={joinFacts(equipment?.tag, t(isHighlighted ? 'rounds.run.resultRequired' : 'rounds.result.empty'))}
        leading={isHighlighted ? <Icon icon={CircleAlert} color="danger" /> : <Icon icon={Circle} />}
        onPress={onPress}
      />
    </View>
  );
}

export function RoundOverview({ run: { round, route, showCheckpoint } }: { run: RoundRun }): ReactElement {
  const t = useTranslate();
  const { queueCommand } = useSession();
  const progressText = useProgressText(round);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const latestResults = getLatestResults(round);
  const emptyCheckpoints = listEmptyCheckpoints(round, route.checkpoints);
  const [firstEmptyCheckpoint] = emptyCheckpoints;
  const isCorrection = round.state === 'done';
  const openSummary = (): void => router.dismissTo(`/rounds/${round.id}`);

  async function submitRound(): Promise<void> {
    setHasTriedSubmit(true);
    if (firstEmptyCheckpoint) return playHaptic('error');
    await queueCommand(roundCommands.submit, round.id, { routeVersion: route.version });
    playHaptic('success');
    openSummary();
    showSuccessToast(t('rounds.run.submitted'));
  }

  function renderRow(checkpoint: Checkpoint): ReactElement {
    const result = latestResults.get(checkpoint.id);
    if (result) return <ResultRow result={result} onPress={() => showCheckpoint(checkpoint)} />;
    return (
      <EmptyCheckpointRow
        checkpoint={checkpoint}
        isHighlighted={hasTriedSubmit}
        onPress={() => showCheckpoint(checkpoint)}
      />
    );
  }

  const footer = (
    <ScreenFooter>
      <Column fill gap="sm">
        {hasTriedSubmit && firstEmptyCheckpoint && (
          <Notice
            tone="danger"
            icon={CircleAlert}
            title={t('rounds.run.incomplete', { count: emptyCheckpoints.length })}
            onPress={() => showCheckpoint(firstEmptyCheckpoint)}
          />
        )}
        {isCorrection ? (
          <Button label={t('common.done')} onPress={openSummary} />
        ) : (
          <Button label={t('common.submit')} onPress={submitRound} />
        )}
      </Column>
    </ScreenFooter>
  );
  return (
    <Screen title={round.routeName} footer={footer} isScrollable={false}>
      <CardList
        items={route.checkpoints}
        getKey={({ id }) => id}
        getSectionTitle={() => progressText}
        renderRow={renderRow}
        emptyState={null}
      />
    </Screen>
  );
}
