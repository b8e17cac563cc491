import { getRetestTime } from '@plant-safety/domain/permits/gas-test-status';
import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import { canDecidePermit } from '@plant-safety/domain/permits/permit-permissions';
import type { PermitAction } from '@plant-safety/domain/permits/permit-schema';
import {
  EXPIRY_WARNING_MS,
  getEffectiveState,
  listOccupants,
  needsCloseOut,
} from '@plant-safety/domain/permits/permit-status';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import { getDurationMs } from '@plant-safety/domain/time/instant';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useCurrentUser, usePlant } from '../../../session/use-records';
import { usePlantState } from '../../../session/use-session';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { listUnsentCommands } from '../../../sync/pending-commands';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { joinFacts, Text } from '../../../ui/text';
import { radius, spacing, useTheme } from '../../../ui/theme';
import { permitCommands } from '../permit-commands';
import { formatPermitName } from '../permit-text';
import { useUserNameFormatter } from '../use-permits';
import type { PermitView } from './use-permit-view';

const STOP_COMMAND_NAMES = [permitCommands.suspend.name, permitCommands.recordFailedGasTest.name];
const SUSPENDING_ACTIONS: PermitAction[] = ['suspended', 'gas_test_failed', 'stopped_by_deactivation'];

/** Readable at arm's length, unlike a notice. */
function StopWorkBanner({ text }: { text: string }): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <Row
      role="alert"
      gap="md"
      style={{ padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.danger }}
    >
      <Icon icon={OctagonX} size={36} color="surface" />
      <Column fill gap="none">
        <Text variant="title" color="surface">
          {t('permits.notices.stopWork')}
        </Text>
        <Text variant="secondary" color="surface">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

function useStopReason({ permit, state, now }: PermitView): string | null {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const { formatShortDateTime } = useTimeFormatter();
  if (needsCloseOut(permit, now)) return t('permits.notices.expiredText', { time: formatShortDateTime(permit.endAt) });
  const event = permit.history.findLast(({ action }) => SUSPENDING_ACTIONS.includes(action));
  if (state !== 'suspended' || !event) return null;
  const reason = event.action === 'gas_test_failed' ? t('permits.conditions.gasFailed') : event.note;
  return joinFacts(reason, formatNames(event.userId), formatShortDateTime(event.at));
}

function ActiveWorkNotices({ view }: { view: PermitView }): ReactElement {
  const t = useTranslate();
  const { formatDuration, formatTime } = useTimeFormatter();
  const { permit, now } = view;
  const remainingMs = getDurationMs(now, permit.endAt);
  const [retestTime = permit.endAt] = listGroupPermits(view).flatMap(
    (groupPermit) => getRetestTime(groupPermit, now) ?? [],
  );
  const hasUpcomingRetest = retestTime > now && retestTime < permit.endAt;
  return (
    <>
      {retestTime <= now && (
        <Notice tone="danger" icon={Wind} title={t('permits.gasTest.due')} text={t('permits.gasTest.dueText')} />
      )}
      <Notice
        tone={remainingMs <= EXPIRY_WARNING_MS ? 'warning' : 'success'}
        icon={Timer}
        title={t('permits.list.timeLeft', { duration: formatDuration(remainingMs) })}
        text={hasUpcomingRetest ? t('permits.gasTest.nextDue', { time: formatTime(retestTime) }) : null}
      />
    </>
  );
}

/** What a person at the site must know first. */
export function PermitNotices({ view }: { view: PermitView }): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const { plantManagerId } = usePlant();
  const { permit, linkedPermit, state, now } = view;
  const stopReason = useStopReason(view);
  const hasUnsentStop = usePlantState(({ commands }) =>
    listUnsentCommands(commands).some(
      ({ name, recordId }) =>
        STOP_COMMAND_NAMES.includes(name) && [permit.id, permit.linkedPermitId].includes(recordId),
    ),
  );
  const occupantNames = listGroupPermits(view)
    .filter((groupPermit) => getEffectiveState(groupPermit, now) !== 'active')
    .flatMap(listOccupants)
    .map(({ name }) => name)
    .join(t('common.listSeparator'));

  return (
    <>
      {stopReason !== null && <StopWorkBanner text={stopReason} />}
      {hasUnsentStop && (
        <Notice
          tone="danger"
          icon={PhoneCall}
          title={t('permits.notices.unsent')}
          text={t('permits.notices.unsentText')}
        />
      )}
      {occupantNames !== '' && (
        <Notice
          tone="danger"
          icon={LogOut}
          title={t('permits.notices.occupied')}
          text={t('permits.notices.occupiedText', { names: occupantNames })}
        />
      )}
      {state === 'rejected' && (
        <Notice tone="danger" icon={Ban} title={t('common.reason')} text={permit.approvals.at(-1)?.note} />
      )}
      {state === 'active' && <ActiveWorkNotices view={view} />}
      {linkedPermit && (
        <Notice
          tone="info"
          icon={Link}
          title={t('permits.notices.linked', { permit: formatPermitName(linkedPermit, t) })}
          text={canDecidePermit(user, linkedPermit, plantManagerId, now) ? t('permits.notices.linkedAwaitsMe') : null}
          onPress={() => router.replace(getRecordPath('permit', linkedPermit.id))}
        />
      )}
    </>
  );
}
