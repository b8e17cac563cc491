import type { PermitAction } from '@plant-safety/domain/permits/permit-schema';
import { needsCloseOut } from '@plant-safety/domain/permits/permit-status';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { joinFacts, Text } from '../../../ui/text';
import { radius, spacing, useTheme } from '../../../ui/theme';
import { useUserNameFormatter } from '../../users/use-user-name-formatter';
import type { PermitView } from './use-permit-view';

const SUSPENDING_ACTIONS: PermitAction[] = ['suspended', 'gas_test_failed', 'stopped_by_deactivation'];

function useStopReason({ permit, state, now }: PermitView): string | null {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const { formatShortDateTime } = useTimeFormatter();
  if (needsCloseOut(permit, now)) return t('permits.notices.expiredText', { time: formatShortDateTime(permit.endAt) });
  if (state !== 'suspended') return null;
  const event = permit.history.findLast(({ action }) => SUSPENDING_ACTIONS.includes(action));
  if (!event) return t('permits.states.suspended');
  const reason = event.action === 'gas_test_failed' ? t('permits.conditions.gasFailed') : event.note;
  return joinFacts(reason, formatNames(event.userId), formatShortDateTime(event.at));
}

/** Readable at arm's length, unlike a notice. It precedes the heading, whose height has no limit. */
export function StopWorkBanner({ view }: { view: PermitView }): ReactElement | null {
  const t = useTranslate();
  const { colors } = useTheme();
  const reason = useStopReason(view);
  if (reason === null) return null;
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
          {reason}
        </Text>
      </Column>
    </Row>
  );
}
