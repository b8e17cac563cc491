import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import {
  isPermitOpen,
  listUndecidedApproverIds,
  needsCloseOut,
  PREPARATION_STATES,
} from '@plant-safety/domain/permits/permit-status';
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
import { PermitShareButton } from '../../exports/export-actions';
import { useUserNameFormatter } from '../../users/use-user-name-formatter';
import { WorkOrderLinkRow } from '../../work-orders/work-order-rows';
import { GasTestLog } from '../gas-tests/gas-test-log';
import { PermitStateBadge, PermitTypeBadge } from '../permit-badges';
import { openPermitMeasures } from '../permit-navigation';
import { formatGradeReason, formatWindow } from '../permit-text';
import { EntryLog } from './entry-log';
import { usePermitActions } from './permit-actions';
import { PermitConflicts } from './permit-conflicts';
import { PermitNotices } from './permit-notices';
import { PermitApprovals, PermitCrew } from './permit-people';
import { PermitProgress } from './permit-progress';
import { StartConditions } from './start-conditions';
import { StopWorkBanner } from './stop-work-banner';
import { usePermitView, type PermitView } from './use-permit-view';

function useWaitingText({ permit, state, now }: PermitView): string | null {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const requester = { name: formatNames(permit.requesterId) };
  switch (state) {
    case 'draft':
      return t('permits.waiting.submission', requester);
    case 'pending':
      return t('permits.conditions.awaitsApproval', { names: formatNames(...listUndecidedApproverIds(permit)) });
    case 'approved':
      return t('permits.waiting.start', requester);
    case 'suspended':
      return permit.needsRelease
        ? t('permits.waiting.release', { names: formatNames(...permit.approverIds) })
        : t('permits.waiting.resumption', requester);
    default:
      return needsCloseOut(permit, now) ? t('permits.waiting.closeOut', requester) : null;
  }
}

function PermitDetail({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const timeFormatter = useTimeFormatter();
  const area = useStoredRecord('area', permit.areaId);
  const workOrder = useRecord('work_order', permit.workOrderId).record;
  const view = usePermitView(permit);
  const { buttons, menuItems, sheet, openSheet } = usePermitActions(view);
  const waitingText = useWaitingText(view);
  const { state, now } = view;
  const isInPreparation = PREPARATION_STATES.includes(state);
  const confinedSpace = listGroupPermits(view).find(
    ({ type, startedAt, entries }) => type === 'confined_space' && (startedAt !== null || entries.length > 0),
  );
  const gradeText = permit.grade && joinFacts(t(`permits.grade.names.${permit.grade}`), formatGradeReason(permit, t));

  return (
    <>
      <Screen
        // A new state resets the scroll offset, so that "Stop work" is never out of view.
        key={state}
        title={permit.number}
        headerAction={<PermitShareButton permit={permit} />}
        menuItems={menuItems}
        footer={<ActionFooter buttons={buttons} waitingText={waitingText} />}
      >
        <StopWorkBanner view={view} />
        <RecordHeading
          title={permit.description}
          subtitle={joinFacts(area?.name, formatWindow(permit, timeFormatter, t))}
        >
          <PermitTypeBadge permit={permit} />
          <PermitStateBadge permit={permit} now={now} />
          <SendStatusBadge recordId={permit.id} />
        </RecordHeading>
        <PermitProgress state={state} />
        <PermitNotices view={view} />
        {confinedSpace && <EntryLog permit={confinedSpace} now={now} />}
        {isPermitOpen(permit, now) && <PermitConflicts view={view} />}
        {isInPreparation && <StartConditions view={view} onRecordGasTest={() => openSheet('gasTest')} />}
        <PermitApprovals permit={permit} />
        <GasTestLog gasTests={permit.gasTests} blockers={isInPreparation ? view.blockers : []} />
        <PermitCrew view={view} />
        <FactList
          facts={[
            { label: t('permits.form.location'), value: permit.location },
            { label: t('permits.grade.label'), value: gradeText },
          ]}
        />
        <ListCard>
          {!isInPreparation && (
            <ListRow
              title={t('permits.measures.title')}
              leading={<IconTile icon={ClipboardCheck} />}
              onPress={() => openPermitMeasures(permit.id)}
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
