import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { isPermitOpen, listUndecidedApproverIds, PREPARATION_STATES } from '@plant-safety/domain/permits/permit-status';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useRecord } from '../../../session/use-online-query';
import { useStoredRecord } from '../../../session/use-records';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { ListCard } from '../../../ui/card';
import { FactList } from '../../../ui/fact-list';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { RecordHeading } from '../../../ui/records/record-heading';
import { RecordLoader } from '../../../ui/records/record-loader';
import { SendStatusBadge } from '../../../ui/records/send-status-badge';
import { Timeline } from '../../../ui/records/timeline';
import { ActionFooter } from '../../../ui/screens/action-footer';
import { Screen } from '../../../ui/screens/screen';
import { joinFacts } from '../../../ui/text';
import { EquipmentLinkRow } from '../../equipment/equipment-rows';
import { WorkOrderLinkRow } from '../../work-orders/work-order-rows';
import { GasTestLog } from '../gas-tests/gas-test-log';
import { PermitStateBadge, PermitTypeBadge } from '../permit-badges';
import { formatGradeReason, formatWindow } from '../permit-text';
import { useUserNameFormatter } from '../use-permits';
import { PermitShareButton } from '../../exports/export-actions';
import { EntryLog } from './entry-log';
import { usePermitActions } from './permit-actions';
import { PermitConflicts } from './permit-conflicts';
import { PermitNotices } from './permit-notices';
import { PermitApprovals, PermitCrew } from './permit-people';
import { PermitProgress } from './permit-progress';
import { StartConditions } from './start-conditions';
import { usePermitView, type PermitView } from './use-permit-view';

function useWaitingText({ permit, state, now }: PermitView): string | null {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  if (!isPermitOpen(permit, now)) return null;
  if (state === 'pending')
    return t('permits.conditions.awaitsApproval', { names: formatNames(...listUndecidedApproverIds(permit)) });
  if (state === 'suspended' && permit.needsRelease)
    return t('permits.notices.awaitsUser', { name: formatNames(...permit.approverIds) });
  return t('permits.notices.awaitsUser', { name: formatNames(permit.requesterId) });
}

function PermitDetail({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const timeFormatter = useTimeFormatter();
  const area = useStoredRecord('area', permit.areaId);
  const workOrder = useRecord('work_order', permit.workOrderId).record;
  const view = usePermitView(permit);
  const { buttons, menuItems, sheet } = usePermitActions(view);
  const waitingText = useWaitingText(view);
  const { state, now } = view;
  const confinedSpace = listGroupPermits(view).find(
    ({ type, startedAt, entries }) => type === 'confined_space' && (startedAt !== null || entries.length > 0),
  );
  const gradeText = permit.grade && joinFacts(t(`permits.grade.names.${permit.grade}`), formatGradeReason(permit, t));

  return (
    // A new state resets the scroll offset, so that "Stop work" is never out of view.
    <>
      <Screen
        headerAction={<PermitShareButton permit={permit} />}
        key={state}
        title={permit.number}
        menuItems={menuItems}
        footer={<ActionFooter buttons={buttons} waitingText={waitingText} />}
      >
        <RecordHeading title={permit.description} subtitle={joinFacts(area?.name, formatWindow(permit, timeFormatter))}>
          <PermitTypeBadge permit={permit} />
          <PermitStateBadge permit={permit} now={now} />
          <SendStatusBadge recordId={permit.id} />
        </RecordHeading>
        <PermitProgress state={state} />
        <PermitNotices view={view} />
        {confinedSpace && <EntryLog permit={confinedSpace} now={now} />}
        {isPermitOpen(permit, now) && <PermitConflicts view={view} />}
        {PREPARATION_STATES.includes(state) && <StartConditions view={view} />}
        <PermitApprovals permit={permit} />
        <GasTestLog permit={permit} />
        <PermitCrew view={view} />
        <FactList
          facts={[
            { label: t('permits.form.location'), value: permit.location },
            { label: t('permits.grade.label'), value: gradeText },
          ]}
        />
        <ListCard>
          {!PREPARATION_STATES.includes(state) && (
            <ListRow
              title={t('permits.measures.title')}
              leading={<IconTile icon={ClipboardCheck} />}
              onPress={() => router.push(`/permits/${permit.id}/measures`)}
            />
          )}
          {permit.equipmentId !== null && <EquipmentLinkRow equipmentId={permit.equipmentId} />}
          {workOrder && <WorkOrderLinkRow workOrder={workOrder} />}
        </ListCard>
        <Timeline history={permit.history} getMessageKey={(action) => `permits.events.${action}`} />
      </Screen>
      {sheet}
    </>
  );
}

export function PermitDetailScreen({ permitId }: { permitId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="permit" recordId={permitId} title={t('permits.permit')}>
      {(permit) => <PermitDetail key={permit.id} permit={permit} />}
    </RecordLoader>
  );
}
