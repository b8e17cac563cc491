import { getRetestTime } from '@plant-safety/domain/permits/gas-test-status';
import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import { canDecidePermit } from '@plant-safety/domain/permits/permit-permissions';
import { EXPIRY_WARNING_MS, getEffectiveState, listOccupants } from '@plant-safety/domain/permits/permit-status';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import { getDurationMs } from '@plant-safety/domain/time/instant';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useCurrentUser, usePlant } from '../../../session/use-records';
import { usePlantState } from '../../../session/use-session';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { listUnsentCommands } from '../../../sync/pending-commands';
import { Notice } from '../../../ui/notice';
import { type Tone } from '../../../ui/theme';
import { permitCommands } from '../permit-commands';
import { formatPermitName } from '../permit-text';
import type { PermitView } from './use-permit-view';

const STOP_COMMAND_NAMES = [permitCommands.suspend.name, permitCommands.recordFailedGasTest.name];

/** The countdown is green only while the permit is known to be current and no gas test is due. */
function ActiveWorkNotices({ view }: { view: PermitView }): ReactElement {
  const t = useTranslate();
  const { formatDuration, formatTime } = useTimeFormatter();
  const isOnline = usePlantState((plantState) => plantState.isOnline);
  const { permit, now } = view;
  const remainingMs = getDurationMs(now, permit.endAt);
  const [retestTime = permit.endAt] = listGroupPermits(view).flatMap(
    (groupPermit) => getRetestTime(groupPermit, now) ?? [],
  );
  const isRetestDue = retestTime <= now;
  const hasUpcomingRetest = !isRetestDue && retestTime < permit.endAt;

  function getCountdownTone(): Tone {
    if (remainingMs <= EXPIRY_WARNING_MS) return 'warning';
    return isOnline && !isRetestDue ? 'success' : 'neutral';
  }

  return (
    <>
      {isRetestDue && (
        <Notice tone="danger" icon={Wind} title={t('permits.gasTest.due')} text={t('permits.gasTest.dueText')} />
      )}
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('permits.notices.offline')}
          text={t('permits.notices.offlineText')}
        />
      )}
      <Notice
        tone={getCountdownTone()}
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
