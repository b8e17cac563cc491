import { parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { listReadings } from '@plant-safety/domain/rounds/round-status';
import Camera from 'lucide-react-native/icons/camera';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useTranslate } from '../../../session/use-account';
import { useSession } from '../../../session/use-session';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Button } from '../../../ui/button';
import { PhotoCaptureSheet } from '../../../ui/camera/photo-capture-sheet';
import { ReasonSheet } from '../../../ui/forms/reason-sheet';
import { Row } from '../../../ui/layout';
import { openRecord } from '../../../ui/navigation';
import { Notice } from '../../../ui/notice';
import { PhotoField } from '../../../ui/photos/photo-field';
import { Screen } from '../../../ui/screens/screen';
import { joinFacts } from '../../../ui/text';
import { openHazardForm } from '../../hazards/hazard-navigation';
import { useOpenHazards } from '../../hazards/use-hazards';
import { OperatorResponse } from '../../process-cards/operator-response';
import { ControlledRiskLine } from '../../risk-points/risk-point-rows';
import { listStoredResults } from '../round-commands';
import { CheckpointHeading, OverviewButton, type StepProps } from './checkpoint-heading';
import { ConditionCard } from './condition-card';
import { AbnormalResultFooter, ConditionFooter } from './entry-footers';
import { createHazardPrefill } from './hazard-prefill';
import { Keypad } from './keypad';
import { ReadingCard } from './reading-card';
import { useCheckpointEntry } from './use-checkpoint-entry';

const SKIP_REASONS = ['stopped', 'noAccess', 'unreadable'] as const;

/** Prevents a duplicate report. */
function OpenHazardNotice({ checkpointId }: { checkpointId: string }): ReactElement | null {
  const t = useTranslate();
  const hazard = useOpenHazards().find((candidate) => candidate.checkpointId === checkpointId);
  if (!hazard) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={joinFacts(t('rounds.run.alreadyReported'), hazard.number)}
      text={hazard.title}
      onPress={() => openRecord('hazard', hazard.id)}
    />
  );
}

export function EntryStep({ run, checkpoint }: StepProps): ReactElement {
  const t = useTranslate();
  const { store, clock } = useSession();
  const { formatTime } = useTimeFormatter();
  const {
    entryStore,
    savedResult,
    showsAbnormal,
    isReviewing,
    resumeEditing,
    saveEntry,
    saveChanges,
    saveAndContinue,
  } = useCheckpointEntry(run, checkpoint);
  const photoUrls = useStore(entryStore, (entry) => entry.photoUrls);
  const [previousResults] = useState(() => listStoredResults(store.getState().records, run.round, checkpoint));
  const [sheetName, setSheetName] = useState<'camera' | 'skip' | null>(null);
  const isNumeric = checkpoint.kind === 'numeric';
  const closeSheet = (): void => setSheetName(null);

  async function saveCondition(isOk: boolean): Promise<void> {
    await saveEntry({ value: isOk });
    if (isOk) run.showNext();
  }

  async function reportHazard(): Promise<void> {
    await saveChanges();
    const reading = parseDecimal(entryStore.getState().text);
    openHazardForm(
      createHazardPrefill({ round: run.round, checkpoint, reading, photoUrls, time: formatTime(clock.getTime()) }, t),
    );
  }

  function renderFooter(): ReactElement {
    if (isReviewing) {
      return <AbnormalResultFooter onEdit={resumeEditing} onReportHazard={reportHazard} onNext={saveAndContinue} />;
    }
    if (isNumeric) return <Keypad entryStore={entryStore} onNext={saveAndContinue} />;
    return <ConditionFooter onChoose={saveCondition} onNext={saveAndContinue} />;
  }

  return (
    <Screen
      title={run.round.routeName}
      headerAction={<OverviewButton onPress={() => saveChanges().then(run.showOverview)} />}
      footer={renderFooter()}
    >
      <CheckpointHeading run={run} checkpoint={checkpoint} />
      {isNumeric && (
        <ReadingCard
          checkpoint={checkpoint}
          entryStore={entryStore}
          previousReadings={listReadings(previousResults, checkpoint.unit)}
          isAbnormal={showsAbnormal}
        />
      )}
      {!isNumeric && <ConditionCard result={savedResult} previousResult={previousResults.at(-1)} />}
      {isNumeric && savedResult?.value === null && <ConditionCard result={savedResult} />}
      {showsAbnormal && <OperatorResponse parameterId={checkpoint.parameterId} />}
      {showsAbnormal && <OpenHazardNotice checkpointId={checkpoint.id} />}
      {/* On a narrow screen, "Report hazard" wraps above "Add photo". */}
      <Row style={{ flexWrap: 'wrap-reverse' }}>
        {photoUrls.length === 0 && (
          <Button
            fill
            variant="secondary"
            icon={Camera}
            label={t('camera.addPhoto')}
            onPress={() => setSheetName('camera')}
          />
        )}
        {showsAbnormal && !isReviewing && (
          <Button fill variant="dangerTinted" icon={TriangleAlert} label={t('hazards.report')} onPress={reportHazard} />
        )}
        {!showsAbnormal && (
          <Button
            fill
            variant="secondary"
            icon={CircleSlash}
            label={t('rounds.run.cannotCheck')}
            onPress={() => setSheetName('skip')}
          />
        )}
      </Row>
      {photoUrls.length > 0 && (
        <PhotoField value={photoUrls} onChange={(urls) => entryStore.setState({ photoUrls: urls })} />
      )}
      <ControlledRiskLine riskPointId={checkpoint.riskPointId} />
      {sheetName === 'camera' && (
        <PhotoCaptureSheet onCapture={(url) => entryStore.setState({ photoUrls: [url] })} onClose={closeSheet} />
      )}
      {sheetName === 'skip' && (
        <ReasonSheet
          title={t('rounds.run.cannotCheck')}
          submitLabel={t('common.save')}
          suggestions={SKIP_REASONS.map((reason) => t(`rounds.run.skipReasons.${reason}`))}
          onSubmit={({ note }) => saveEntry({ skipReason: note }).then(run.showNext)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
