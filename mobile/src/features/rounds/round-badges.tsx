import type { Result, Round, RoundState } from '@plant-safety/domain/rounds/round-schema';
import { getLatestResults, getRoundState, isRoundLate } from '@plant-safety/domain/rounds/round-status';
import type { Instant } from '@plant-safety/domain/time/instant';
import Check from 'lucide-react-native/icons/check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { SendStatusBadge } from '../../ui/records/send-status-badge';
import type { Tone } from '../../ui/theme';

type DisplayState = RoundState | 'upcoming' | 'late';

const STATE_TONES: Record<DisplayState, Tone> = {
  upcoming: 'neutral',
  pending: 'brand',
  in_progress: 'info',
  overdue: 'danger',
  done: 'success',
  late: 'warning',
  cancelled: 'neutral',
};

function getDisplayState(round: Round, now: Instant): DisplayState {
  if (round.state === 'pending' && round.opensAt > now) return 'upcoming';
  return isRoundLate(round) ? 'late' : getRoundState(round, now);
}

export function RoundBadges({ round, now }: { round: Round; now: Instant }): ReactElement {
  const t = useTranslate();
  const state = getDisplayState(round, now);
  const abnormalCount = [...getLatestResults(round).values()].filter((result) => result.abnormal).length;
  return (
    <>
      <Badge tone={STATE_TONES[state]} label={t(`rounds.states.${state}`)} />
      {abnormalCount > 0 && (
        <Badge tone="danger" icon={TriangleAlert} label={t('rounds.result.abnormalCount', { total: abnormalCount })} />
      )}
      <SendStatusBadge recordId={round.id} />
    </>
  );
}

export function ReadingBadge({ abnormal, drifting }: Pick<Result, 'abnormal' | 'drifting'>): ReactElement {
  const t = useTranslate();
  if (abnormal) return <Badge tone="danger" icon={TriangleAlert} label={t('rounds.result.abnormal')} />;
  if (drifting) return <Badge tone="warning" icon={TrendingUp} label={t('rounds.result.drifting')} />;
  return <Badge tone="success" icon={Check} label={t('rounds.result.normal')} />;
}

export function ResultFlags({ result }: { result: Result }): ReactElement | null {
  const t = useTranslate();
  const isFlaggedReading = typeof result.value === 'number' && (result.abnormal || result.drifting);
  const isSkipped = result.value === null;
  if (!isFlaggedReading && !isSkipped && result.scanned) return null;
  return (
    <Row wrap gap="xs">
      {isFlaggedReading && <ReadingBadge abnormal={result.abnormal} drifting={result.drifting} />}
      {isSkipped && <Badge tone="warning" label={t('rounds.result.skipped')} />}
      {!result.scanned && <Badge label={t('rounds.result.notScanned')} />}
    </Row>
  );
}
