import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { FieldError } from '../../../ui/forms/field-frame';
import { playHaptic } from '../../../ui/haptics';
import { CheckRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheets/sheet';
import { OfflineNotice } from '../offline-notice';
import { openPermitMeasures } from '../permit-navigation';
import { usePermitCommand } from '../use-permits';
import { ConflictSummary } from './permit-conflicts';
import { ConditionList, useBlockerDescriber } from './start-conditions';
import type { PermitView } from './use-permit-view';

interface StartSheetProps {
  view: PermitView;
  onRecordGasTest(): void;
  onClose(): void;
}

/** Lists every blocker. Without one, it asks for the briefing and then starts or resumes the work. */
export function StartSheet({ view, onRecordGasTest, onClose }: StartSheetProps): ReactElement {
  const t = useTranslate();
  const sendCommand = usePermitCommand(view.permit);
  const describeBlockers = useBlockerDescriber(view, { onRecordGasTest, onOpenMeasures: openMeasures });
  const [isResumption] = useState(view.state === 'suspended');
  const [briefingConfirmed, setBriefingConfirmed] = useState(false);
  const [showsError, setShowsError] = useState(false);

  function openMeasures(): void {
    onClose();
    openPermitMeasures(view.permit.id);
  }

  async function startWork(): Promise<void> {
    if (!briefingConfirmed) return setShowsError(true);
    await (isResumption ? sendCommand('resume') : sendCommand('start', { briefingConfirmed }));
    playHaptic('success');
    onClose();
  }

  // The state is already active during the last render of a successful start.
  if (view.blockers.length > 0 && view.state !== 'active') {
    return (
      <Sheet
        title={t(isResumption ? 'permits.actions.cannotResume' : 'permits.actions.cannotStart')}
        footer={<Button variant="secondary" label={t('common.back')} onPress={onClose} />}
        onClose={onClose}
      >
        <ConditionList conditions={describeBlockers(view.blockers)} />
        <OfflineNotice />
      </Sheet>
    );
  }

  const label = t(isResumption ? 'permits.actions.resumeWork' : 'permits.actions.startWork');
  return (
    <Sheet title={label} footer={<Button icon={Play} label={label} onPress={startWork} />} onClose={onClose}>
      <OfflineNotice />
      <ConflictSummary view={view} />
      <ListCard>
        <CheckRow title={t('permits.conditions.briefing')} value={briefingConfirmed} onChange={setBriefingConfirmed} />
      </ListCard>
      {showsError && !briefingConfirmed && <FieldError error={t('permits.conditions.briefingRequired')} />}
    </Sheet>
  );
}
