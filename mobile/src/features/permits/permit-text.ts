import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { GasReading } from '@plant-safety/domain/permits/gas-limits';
import type { GradeInput, Grading } from '@plant-safety/domain/permits/permit-grade';
import type { ApproverRole, Permit } from '@plant-safety/domain/permits/permit-schema';
import type { TimeFormatter } from '@plant-safety/locales/time-formatter';
import type { Translate } from '@plant-safety/locales/translator';
import { joinFacts } from '../../ui/text';

/** "Lifting PTW-0139". A word joiner (U+2060) prevents a line break inside the number. */
export function formatPermitName({ type, number }: Permit, t: Translate): string {
  return t('permits.name', { type: t(`permits.types.${type}`), number: number.replace('-', '-\u2060') });
}

/** "Today 09:30–15:30" or "Today 22:00–02:00 next day" */
export function formatWindow({ startAt, endAt }: Permit, timeFormatter: TimeFormatter, t: Translate): string {
  const { formatDate, formatDateTime, formatTime } = timeFormatter;
  const messageKey = formatDate(startAt) === formatDate(endAt) ? 'permits.window' : 'permits.overnightWindow';
  return t(messageKey, { start: formatDateTime(startAt), end: formatTime(endAt) });
}

/** "In a hazardous area · one step up for night work" */
export function formatGradeReason(input: GradeInput & Grading, t: Translate): string {
  const { type, hotWorkZone, heightMeters, heightHazardFactors = [], loadTonnes, gradeUpgrade } = input;
  const factorNames = heightHazardFactors.map((factor) => t(`permits.grade.factors.${factor}`));
  return joinFacts(
    type === 'hot_work' && hotWorkZone && t(`permits.grade.zones.${hotWorkZone}`),
    type === 'work_at_height' && joinFacts(`${heightMeters} m`, ...factorNames),
    type === 'lifting' && `${loadTonnes} t`,
    gradeUpgrade && t(`permits.grade.upgrades.${gradeUpgrade}`),
  );
}

export function formatApproverRoles(roles: ApproverRole[], t: Translate): string {
  return roles
    .map((role) => t(role === 'plant_manager' ? 'plants.settings.manager' : `users.roles.${role}`))
    .join(t('common.listSeparator'));
}

/** "Oxygen 20.9 %", followed by the violated limit if there is one. */
export function formatGasReading({ gas, value, unit, min, max }: GasReading, t: Translate): string {
  const formatValue = (amount: number): string => `${formatDecimal(amount)}\u00a0${unit}`;
  const reading = `${t(`permits.gases.${gas}`)} ${formatValue(value)}`;
  if (value > max) return t('permits.gasTest.aboveLimit', { reading, limit: formatValue(max) });
  if (value < min) return t('permits.gasTest.belowLimit', { reading, limit: formatValue(min) });
  return reading;
}
