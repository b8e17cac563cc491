import { findCheckpointByCode } from '@plant-safety/domain/rounds/round-status';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { CodeScanner } from '../../../ui/camera/code-scanner';
import { playHaptic } from '../../../ui/haptics';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ActionFooter } from '../../../ui/screens/action-footer';
import { Screen } from '../../../ui/screens/screen';
import { spacing } from '../../../ui/theme';
import { CheckpointHeading, OverviewButton, type StepProps } from './checkpoint-heading';

function ScanNotice({ run, checkpoint, unexpectedCode }: StepProps & { unexpectedCode: string | null }): ReactElement {
  const t = useTranslate();
  if (unexpectedCode === null)
    return (
      <Notice tone="neutral" icon={ScanLine} title={t('rounds.run.scanInstruction', { code: checkpoint.qrCode })} />
    );
  const { checkpoints } = run.route;
  const scannedCheckpoint = findCheckpointByCode(run.round, checkpoints, unexpectedCode);
  if (!scannedCheckpoint) return <Notice tone="danger" icon={CircleAlert} title={t('rounds.run.unknownCode')} />;

  function switchCheckpoint(target: Checkpoint): void {
    run.recordArrivals([target.qrCode], true);
    run.showCheckpoint(target);
  }

  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title={t('rounds.run.otherCode', {
        index: checkpoints.indexOf(scannedCheckpoint) + 1,
        name: scannedCheckpoint.name,
      })}
      text={t('rounds.run.goThere')}
      onPress={() => switchCheckpoint(scannedCheckpoint)}
    />
  );
}

export function ScanStep({ run, checkpoint }: StepProps): ReactElement {
  const t = useTranslate();
  const [unexpectedCode, setUnexpectedCode] = useState<string | null>(null);

  function handleScan(text: string): void {
    const isExpected = text === checkpoint.qrCode;
    playHaptic(isExpected ? 'success' : 'error');
    if (isExpected) run.recordArrivals([text], true);
    else setUnexpectedCode(text);
  }

  return (
    <Screen
      title={run.round.routeName}
      headerAction={<OverviewButton onPress={run.showOverview} />}
      footer={
        <ActionFooter
          buttons={[
            {
              label: t('rounds.run.skipScan'),
              variant: 'secondary',
              onPress: () => run.recordArrivals([checkpoint.qrCode], false),
            },
          ]}
        />
      }
      isScrollable={false}
    >
      <Column fill style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
        <CheckpointHeading run={run} checkpoint={checkpoint} />
        <CodeScanner onScan={handleScan} />
        <ScanNotice run={run} checkpoint={checkpoint} unexpectedCode={unexpectedCode} />
      </Column>
    </Screen>
  );
}
