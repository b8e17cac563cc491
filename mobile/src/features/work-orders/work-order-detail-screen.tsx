import { selectAreaSupervisors } from '@plant-safety/domain/users/user-roles';
import type { User } from '@plant-safety/domain/users/user-schema';
import { listWorkOrderVerifiers } from '@plant-safety/domain/work-orders/work-order-permissions';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { getWorkOrderDeadline, isWorkOrderOpen } from '@plant-safety/domain/work-orders/work-order-status';
import type { MessageKey } from '@plant-safety/locales/translator';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord, useStoredRecords } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { FactList } from '../../ui/fact-list';
import { Row } from '../../ui/layout';
import { PhotoCover } from '../../ui/photos/photo-cover';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { SendStatusBadge } from '../../ui/records/send-status-badge';
import { Timeline } from '../../ui/records/timeline';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { joinFacts, Text } from '../../ui/text';
import { formatAlternativeNames } from '../users/user-text';
import { useWorkOrderActions } from './work-order-actions';
import { WorkOrderPriorityBadge, WorkOrderStateBadge } from './work-order-badges';
import { WorkOrderEntries } from './work-order-entries';
import { WorkOrderLinks } from './work-order-links';
import { WorkOrderNotices } from './work-order-notices';
import { WorkOrderProgress } from './work-order-progress';
import { findCompletionNote } from './work-order-text';

function getNextStep(workOrder: WorkOrder, users: User[]): { messageKey: MessageKey; actors: User[] } {
  switch (workOrder.state) {
    case 'open':
      return {
        messageKey: 'workOrders.detail.awaitsAssignment',
        actors: selectAreaSupervisors(users, workOrder.areaId),
      };
    case 'done':
      return { messageKey: 'workOrders.detail.awaitsVerification', actors: listWorkOrderVerifiers(users, workOrder) };
    default:
      return {
        messageKey: 'workOrders.detail.awaitsWork',
        actors: users.filter(({ id }) => id === workOrder.assigneeId),
      };
  }
}

function useWaitingText(workOrder: WorkOrder): string | null {
  const t = useTranslate();
  const users = useStoredRecords('user');
  if (!isWorkOrderOpen(workOrder)) return null;
  const { messageKey, actors } = getNextStep(workOrder, users);
  return t(messageKey, { names: formatAlternativeNames(actors, t) || t('workOrders.detail.aSupervisor') });
}

function WorkOrderDetail({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { description, photoUrls, completionPhotoUrls, history } = workOrder;
  const t = useTranslate();
  const { formatDueDay } = useTimeFormatter();
  const area = useStoredRecord('area', workOrder.areaId);
  const assignee = useStoredRecord('user', workOrder.assigneeId);
  const { buttons, menuItems, sheet } = useWorkOrderActions(workOrder);
  const waitingText = useWaitingText(workOrder);
  const deadline = getWorkOrderDeadline(workOrder);

  return (
    <Screen
      title={workOrder.number ?? t('workOrders.workOrder')}
      menuItems={menuItems}
      footer={<ActionFooter buttons={buttons} waitingText={waitingText} />}
    >
      <RecordHeading
        title={workOrder.title}
        subtitle={joinFacts(area?.name, assignee?.name, deadline && formatDueDay(deadline))}
      >
        <WorkOrderPriorityBadge priority={workOrder.priority} />
        <WorkOrderStateBadge state={workOrder.state} />
        <SendStatusBadge recordId={workOrder.id} />
      </RecordHeading>
      <WorkOrderProgress state={workOrder.state} />
      <WorkOrderNotices workOrder={workOrder} />
      {description !== '' && <Text selectable>{description}</Text>}
      {photoUrls.length + completionPhotoUrls.length > 0 && (
        <Row>
          <PhotoCover label={t('workOrders.detail.before')} urls={photoUrls} />
          <PhotoCover label={t('workOrders.detail.after')} urls={completionPhotoUrls} />
        </Row>
      )}
      <FactList facts={[{ label: t('workOrders.detail.completionNote'), value: findCompletionNote(workOrder) }]} />
      <WorkOrderLinks workOrder={workOrder} />
      <WorkOrderEntries workOrder={workOrder} />
      <Timeline history={history} getMessageKey={(action) => `workOrders.events.${action}`} />
      {sheet}
    </Screen>
  );
}

export function WorkOrderDetailScreen({ workOrderId }: { workOrderId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="work_order" recordId={workOrderId} title={t('workOrders.workOrder')}>
      {(workOrder) => <WorkOrderDetail workOrder={workOrder} />}
    </RecordLoader>
  );
}
