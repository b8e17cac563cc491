import { listHazardVerifiers } from '@plant-safety/domain/hazards/hazard-permissions';
import { RECTIFICATION_PLAN_FIELDS, type Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { FIX_STATES } from '@plant-safety/domain/hazards/hazard-status';
import { selectAreaSupervisors } from '@plant-safety/domain/users/user-roles';
import type { User } from '@plant-safety/domain/users/user-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords } from '../../session/use-online-query';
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
import { Section } from '../../ui/section';
import { joinFacts, Text } from '../../ui/text';
import { useHazardShareMenuItem } from '../exports/export-actions';
import { formatAlternativeNames } from '../users/user-text';
import { findCompletionNote } from '../work-orders/work-order-text';
import { useHazardActions } from './hazard-actions';
import { HazardGradeBadge, HazardStateBadge } from './hazard-badges';
import { HazardLinks } from './hazard-links';
import { HazardNotices } from './hazard-notices';
import { formatClause } from './major-hazard-fields';

function useWaitingText(hazard: Hazard): string | null {
  const t = useTranslate();
  const users = useStoredRecords('user');
  const formatNames = (nextActors: User[]): string =>
    formatAlternativeNames(nextActors, t) || t('hazards.detail.aSupervisor');
  switch (hazard.state) {
    case 'reported':
      return t('hazards.detail.awaitsAssignment', { names: formatNames(selectAreaSupervisors(users, hazard.areaId)) });
    case 'assigned':
    case 'fixing':
      return t('hazards.detail.awaitsFix', { names: formatNames(users.filter(({ id }) => id === hazard.assigneeId)) });
    case 'awaiting_verify':
      return t('hazards.detail.awaitsVerification', { names: formatNames(listHazardVerifiers(users, hazard)) });
    case 'closed':
    case 'rejected':
      return null;
  }
}

function RectificationPlan({ hazard }: { hazard: Hazard }): ReactElement | null {
  const t = useTranslate();
  const facts = RECTIFICATION_PLAN_FIELDS.map((name) => ({ label: t(`hazards.major.${name}`), value: hazard[name] }));
  if (facts.every(({ value }) => value === null)) return null;
  return (
    <Section title={t('hazards.major.plan')}>
      <FactList facts={facts} />
    </Section>
  );
}

function HazardDetail({ hazard }: { hazard: Hazard }): ReactElement {
  const t = useTranslate();
  const { formatDueDay } = useTimeFormatter();
  const area = useStoredRecord('area', hazard.areaId);
  const assignee = useStoredRecord('user', hazard.assigneeId);
  const workOrders = useLinkedRecords('work_order', { hazardId: hazard.id }).items;
  const { buttons, menuItems, sheet } = useHazardActions(hazard);
  const shareMenuItem = useHazardShareMenuItem(hazard);
  const waitingText = useWaitingText(hazard);
  const repairNotes = workOrders.flatMap((workOrder) => findCompletionNote(workOrder) ?? []);
  const dueText = FIX_STATES.includes(hazard.state) && hazard.dueAt && formatDueDay(hazard.dueAt);

  return (
    <Screen
      title={hazard.number ?? t('hazards.hazard')}
      menuItems={[shareMenuItem, ...menuItems]}
      footer={<ActionFooter buttons={buttons} waitingText={hazard.number && waitingText} />}
    >
      <RecordHeading title={hazard.title} subtitle={joinFacts(area?.name, assignee?.name, dueText)}>
        <HazardGradeBadge grade={hazard.grade} />
        <HazardStateBadge state={hazard.state} />
        <SendStatusBadge recordId={hazard.id} />
      </RecordHeading>
      <HazardNotices hazard={hazard} />
      {hazard.description !== '' && <Text selectable>{hazard.description}</Text>}
      {hazard.photoUrls.length + hazard.fixPhotoUrls.length > 0 && (
        <Row>
          <PhotoCover label={t('hazards.detail.before')} urls={hazard.photoUrls} />
          <PhotoCover label={t('hazards.detail.after')} urls={hazard.fixPhotoUrls} />
        </Row>
      )}
      <FactList
        facts={[
          { label: t('workOrders.detail.completionNote'), value: repairNotes.join('\n') },
          { label: t('hazards.detail.interimControl'), value: hazard.interimControl },
          { label: t('hazards.major.clause'), value: hazard.clause && formatClause(hazard.clause, t) },
        ]}
      />
      <HazardLinks hazard={hazard} workOrders={workOrders} />
      <RectificationPlan hazard={hazard} />
      <Timeline history={hazard.history} getMessageKey={(action) => `hazards.events.${action}`} />
      {sheet}
    </Screen>
  );
}

export function HazardDetailScreen({ hazardId }: { hazardId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="hazard" recordId={hazardId} title={t('hazards.hazard')}>
      {(hazard) => <HazardDetail hazard={hazard} />}
    </RecordLoader>
  );
}
