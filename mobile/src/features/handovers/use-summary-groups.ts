import type { HandoverSummary } from '@plant-safety/domain/handovers/handover-schema';
import type { RecordReference } from '@plant-safety/domain/records/resource-paths';
import { formatLimits, formatResultValue } from '@plant-safety/locales/reading-formatter';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { joinFacts } from '../../ui/text';
import type { Tone } from '../../ui/theme';

export interface SummaryItem extends RecordReference {
  title: string;
  subtitle: string;
  status: string;
  tone: Tone;
}

/** The display texts of a summary, most severe group first. */
export function useSummaryGroups(summary: HandoverSummary): { title: string; items: SummaryItem[] }[] {
  const t = useTranslate();
  const { formatShortDateTime } = useTimeFormatter();
  const equipmentTable = useRecordTable('equipment');

  const hazardItems = summary.majorHazards.map((hazard): SummaryItem => ({
    recordType: 'hazard',
    recordId: hazard.id,
    title: hazard.title,
    subtitle: hazard.number ?? '',
    status: t(`hazards.states.${hazard.state}`),
    tone: 'danger',
  }));
  const permitItems = summary.unclosedPermits.map((permit): SummaryItem => ({
    recordType: 'permit',
    recordId: permit.id,
    title: permit.description,
    subtitle: joinFacts(permit.number, t(`permits.types.${permit.type}`)),
    status: t(`permits.states.${permit.state}`),
    tone: permit.state === 'active' ? 'success' : 'danger',
  }));
  const resultItems = summary.abnormalResults.map((result): SummaryItem => {
    const limits = formatLimits(result, t);
    const tag = equipmentTable.get(result.equipmentId ?? '')?.tag;
    return {
      recordType: 'round',
      recordId: result.roundId,
      title: result.checkpointName,
      subtitle: joinFacts(tag, formatShortDateTime(result.at), limits && t('rounds.limits.normal', { limits })),
      status: formatResultValue(result, t),
      tone: 'danger',
    };
  });
  const roundItems = summary.missedRounds.map((round): SummaryItem => ({
    recordType: 'round',
    recordId: round.id,
    title: round.routeName,
    subtitle: t('rounds.due', { time: formatShortDateTime(round.dueAt) }),
    status: t('handovers.summary.notDone'),
    tone: 'warning',
  }));
  const equipmentItems = summary.equipmentUnderRepair.map((equipment): SummaryItem => ({
    recordType: 'equipment',
    recordId: equipment.id,
    title: equipment.name,
    subtitle: equipment.tag,
    status: t('equipment.statuses.under_repair'),
    tone: 'warning',
  }));

  return [
    { title: t('handovers.summary.majorHazards'), items: hazardItems },
    { title: t('handovers.summary.unclosedPermits'), items: permitItems },
    { title: t('handovers.summary.abnormalResults'), items: resultItems },
    { title: t('handovers.summary.missedRounds'), items: roundItems },
    { title: t('handovers.summary.equipmentUnderRepair'), items: equipmentItems },
  ];
}
