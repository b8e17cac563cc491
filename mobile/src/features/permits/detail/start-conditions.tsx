import { requiresGasTest } from '@plant-safety/domain/permits/gas-test-status';
import { listJointPermits } from '@plant-safety/domain/permits/permit-group';
import { isMeasureComplete, listUndecidedApproverIds } from '@plant-safety/domain/permits/permit-status';
import { isGasBlocker, type StartBlocker } from '@plant-safety/domain/permits/start-blockers';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useCurrentUser } from '../../../session/use-records';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { ListCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { joinFacts } from '../../../ui/text';
import { useUserNameFormatter } from '../../users/use-user-name-formatter';
import { openPermitMeasures } from '../permit-navigation';
import { formatGasReading } from '../permit-text';
import type { PermitView } from './use-permit-view';

interface Condition {
  isMet?: boolean;
  title: string;
  subtitle?: string;
  onPress?(): void;
}

/** What a press on a gas blocker or on the unchecked measures does. */
interface BlockerHandlers {
  onRecordGasTest?(): void;
  onOpenMeasures?(): void;
}

/** Returns a function that describes blockers. Those that both permits of a pair have appear once. */
export function useBlockerDescriber(
  view: PermitView,
  { onRecordGasTest, onOpenMeasures }: BlockerHandlers = {},
): (blockers: StartBlocker[]) => Condition[] {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const user = useCurrentUser();
  const { formatDate, formatShortDateTime } = useTimeFormatter();
  const permits = listJointPermits(view);

  function describeBlocker(blocker: StartBlocker): Condition {
    switch (blocker.code) {
      case 'gas_test_missing':
        return { title: t('permits.conditions.gasMissing') };
      case 'gas_test_failed': {
        const readingTexts = blocker.failedReadings.map((reading) => formatGasReading(reading, t));
        return { title: t('permits.conditions.gasFailed'), subtitle: joinFacts(blocker.samplePoint, ...readingTexts) };
      }
      case 'gas_test_incomplete': {
        const gases = blocker.missingGases.map((gas) => t(`permits.gases.${gas}`)).join(t('common.listSeparator'));
        const subtitle = joinFacts(blocker.samplePoint, t('permits.conditions.gasMissingReadings', { gases }));
        return { title: t('permits.conditions.gasIncomplete'), subtitle };
      }
      case 'gas_test_stale': {
        const ageText = t('permits.conditions.gasAge', { time: formatShortDateTime(blocker.sampledAt) });
        return { title: t('permits.conditions.gasStale'), subtitle: joinFacts(blocker.samplePoint, ageText) };
      }
      case 'measures_unchecked': {
        const count = permits
          .flatMap(({ measures }) => measures)
          .filter((measure) => !isMeasureComplete(measure)).length;
        return { title: t('permits.conditions.measuresUnchecked', { count }), onPress: onOpenMeasures };
      }
      case 'certificate_expired':
        return {
          title: t('permits.conditions.certificateExpired', { name: blocker.workerName }),
          subtitle: formatDate(blocker.expiresOn),
        };
      case 'not_approved': {
        if (blocker.state === 'draft') return { title: t('permits.conditions.notSubmitted') };
        if (blocker.state !== 'pending') return { title: t(`permits.states.${blocker.state}`) };
        const approverIds = permits.flatMap(listUndecidedApproverIds);
        if (approverIds.includes(user.id)) return { title: t('permits.conditions.awaitsMyApproval') };
        return { title: t('permits.conditions.awaitsApproval', { names: formatNames(...approverIds) }) };
      }
      case 'release_required': {
        const names = formatNames(
          ...permits.flatMap(({ needsRelease, approverIds }) => (needsRelease ? approverIds : [])),
        );
        return { title: t('permits.conditions.awaitsRelease'), subtitle: names };
      }
      case 'window_not_open':
        return { title: t('permits.conditions.notOpen', { time: formatShortDateTime(view.permit.startAt) }) };
      case 'window_ended':
        return { title: t('permits.conditions.ended') };
      case 'attendant_required':
        return { title: t('permits.conditions.attendantMissing') };
      case 'work_order_closed':
        return { title: t('permits.conditions.workOrderClosed') };
      case 'briefing_unconfirmed':
        return { title: t('permits.conditions.briefingRequired') };
    }
  }

  return (blockers) => {
    const conditions = blockers.map((blocker) =>
      isGasBlocker(blocker) ? { ...describeBlocker(blocker), onPress: onRecordGasTest } : describeBlocker(blocker),
    );
    return [...new Map(conditions.map((condition) => [getConditionKey(condition), condition])).values()];
  };
}

function getConditionKey({ title, subtitle }: Condition): string {
  return joinFacts(title, subtitle);
}

export function ConditionList({ conditions }: { conditions: Condition[] }): ReactElement {
  return (
    <ListCard>
      {conditions.map(({ isMet, ...rowProps }) => (
        <ListRow
          key={getConditionKey(rowProps)}
          leading={<Icon icon={isMet ? CircleCheck : CircleX} color={isMet ? 'success' : 'danger'} />}
          {...rowProps}
        />
      ))}
    </ListCard>
  );
}

/** What is done and what is missing before a start or a resumption, gas first. */
export function StartConditions({
  view,
  onRecordGasTest,
}: {
  view: PermitView;
  onRecordGasTest(): void;
}): ReactElement {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const describeBlockers = useBlockerDescriber(view, { onRecordGasTest });
  const { permit, blockers, state } = view;
  const permits = listJointPermits(view);

  const conditions = describeBlockers(blockers.filter(isGasBlocker));
  if (conditions.length === 0 && requiresGasTest(permit.type)) {
    conditions.push({ isMet: true, title: t('permits.conditions.gasPassed') });
  }

  const total = permits.flatMap(({ measures }) => measures).length;
  const [measureCondition = { isMet: true, title: t('permits.conditions.measuresChecked', { total }) }] =
    describeBlockers(blockers.filter(({ code }) => code === 'measures_unchecked'));
  conditions.push({ ...measureCondition, onPress: () => openPermitMeasures(permit.id) });

  conditions.push(
    ...describeBlockers(blockers.filter((blocker) => !isGasBlocker(blocker) && blocker.code !== 'measures_unchecked')),
  );
  if (permit.attendantId !== null) {
    conditions.push({
      isMet: true,
      title: t('permits.conditions.attendant', { name: formatNames(permit.attendantId) }),
    });
  }
  if (!blockers.some(({ code }) => code === 'not_approved')) {
    conditions.push({
      isMet: true,
      title: t('permits.conditions.approvedBy', { names: formatNames(...permit.approverIds) }),
    });
  }

  const progress = { done: conditions.filter(({ isMet }) => isMet).length, total: conditions.length };
  return (
    <Section
      title={t(state === 'suspended' ? 'permits.conditions.resume' : 'permits.conditions.start')}
      detail={t('permits.conditions.progress', progress)}
    >
      <ConditionList conditions={conditions} />
    </Section>
  );
}
