import { canAcceptHandover } from '@plant-safety/domain/handovers/handover-permissions';
import type { Handover, HandoverSummary } from '@plant-safety/domain/handovers/handover-schema';
import { subtractSummary } from '@plant-safety/domain/handovers/handover-summary';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { useCurrentUser, useStoredRecord } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Avatar } from '../../ui/avatar';
import { ListCard } from '../../ui/card';
import { playHaptic } from '../../ui/haptics';
import { ListRow } from '../../ui/list-row';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { joinFacts, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { HandoverStateBadge } from './handover-rows';
import { NewItemSection, SummarySections } from './summary-sections';

function SignatureRow({ userId, text }: { userId: string | null; text: string }): ReactElement {
  const name = useStoredRecord('user', userId)?.name ?? '';
  return <ListRow title={name} subtitle={text} leading={<Avatar name={name} size={40} />} />;
}

/** What the shift added after the handover was written. The server answers until the next shift ends. */
function NewItems({ handover: { areaId, shiftStartAt, summary } }: { handover: Handover }): ReactElement | null {
  const { data: currentSummary } = useOnlineQuery<HandoverSummary>('/handovers/summary', { areaId, shiftStartAt });
  return currentSummary ? <NewItemSection summary={subtractSummary(currentSummary, summary)} /> : null;
}

function AcceptanceFooter({ handover }: { handover: Handover }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const canAccept = canAcceptHandover(useCurrentUser(), handover);
  const recipient = useStoredRecord('user', handover.recipientId);

  async function acceptHandover(): Promise<void> {
    await runOnlineCommand({ path: `/handovers/${handover.id}/accept` });
    playHaptic('success');
  }

  return (
    <ActionFooter
      buttons={canAccept ? [{ label: t('handovers.accept'), icon: Check, onPress: acceptHandover }] : []}
      waitingText={
        recipient?.active ? t('handovers.waitingFor', { name: recipient.name }) : t('handovers.waitingForAnyone')
      }
    />
  );
}

function HandoverDetail({ handover }: { handover: Handover }): ReactElement {
  const t = useTranslate();
  const { formatDate, formatTime, formatShortDateTime } = useTimeFormatter();
  const { shiftKind, shiftStartAt, shiftEndAt, createdAt, acceptedAt } = handover;
  const area = useStoredRecord('area', handover.areaId);
  const shiftHours = t('handovers.shiftHours', { start: formatTime(shiftStartAt), end: formatTime(shiftEndAt) });
  return (
    <Screen title={t('handovers.handover')} footer={acceptedAt === null && <AcceptanceFooter handover={handover} />}>
      <RecordHeading
        title={area?.name ?? ''}
        subtitle={joinFacts(t(`plants.shifts.${shiftKind}`), formatDate(shiftStartAt), shiftHours)}
      >
        <HandoverStateBadge state={handover.state} />
      </RecordHeading>
      <ListCard>
        <SignatureRow
          userId={handover.authorId}
          text={t('handovers.handedOverAt', { time: formatShortDateTime(createdAt) })}
        />
        <Text selectable style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }}>
          {handover.note}
        </Text>
        {acceptedAt !== null && (
          <SignatureRow
            userId={handover.acceptorId}
            text={t('handovers.acceptedAt', { time: formatShortDateTime(acceptedAt) })}
          />
        )}
      </ListCard>
      {acceptedAt === null && <NewItems handover={handover} />}
      <SummarySections summary={handover.summary} />
    </Screen>
  );
}

export function HandoverDetailScreen({ handoverId }: { handoverId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="handover" recordId={handoverId} title={t('handovers.handover')}>
      {(handover) => <HandoverDetail handover={handover} />}
    </RecordLoader>
  );
}
