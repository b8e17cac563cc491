import type { Plant } from '../plants/plant-schema';
import { addDuration } from '../time/instant';
import { getWeekday, toLocalDateTime } from '../time/plant-time';
import type { PermitInput } from './permit-inputs';
import {
  APPROVER_ROLES,
  type ApproverRole,
  type HotWorkZone,
  type Permit,
  type PermitGrade,
  type PermitType,
} from './permit-schema';

export type GradeInput = Pick<
  PermitInput,
  'type' | 'startAt' | 'endAt' | 'hotWorkZone' | 'heightMeters' | 'heightHazardFactors' | 'loadTonnes'
>;
export type Grading = Pick<Permit, 'grade' | 'gradeUpgrade'>;
type PlantCalendar = Pick<Plant, 'timeZone' | 'holidayDates'>;

/** From the least to the most severe. */
const GRADE_SCALES: Partial<Record<PermitType, PermitGrade[]>> = {
  hot_work: ['2', '1', 'special'],
  work_at_height: ['1', '2', '3', '4'],
  lifting: ['3', '2', '1'],
};

// GB 30871-2022 5.1.
const HOT_WORK_GRADES: Record<HotWorkZone, PermitGrade> = {
  live_equipment: 'special',
  hazardous_area: '1',
  other: '2',
};
const NIGHT_START_TIME = '20:00';
const NIGHT_END_TIME = '06:00';
const SATURDAY = 6;

// GB 30871-2022 8.1.
function getHeightGrade(heightMeters: number): PermitGrade {
  if (heightMeters <= 5) return '1';
  if (heightMeters <= 15) return '2';
  return heightMeters <= 30 ? '3' : '4';
}

// GB 30871-2022 9.1.
function getLiftingGrade(loadTonnes: number): PermitGrade {
  if (loadTonnes > 100) return '1';
  return loadTonnes >= 40 ? '2' : '3';
}

function getBaseGrade({ type, hotWorkZone, heightMeters, loadTonnes }: GradeInput): PermitGrade | null {
  if (type === 'hot_work' && hotWorkZone) return HOT_WORK_GRADES[hotWorkZone];
  if (type === 'work_at_height' && heightMeters) return getHeightGrade(heightMeters);
  if (type === 'lifting' && loadTonnes) return getLiftingGrade(loadTonnes);
  return null;
}

function findGradeUpgrade(input: GradeInput, { timeZone, holidayDates }: PlantCalendar): Permit['gradeUpgrade'] {
  if (input.type === 'work_at_height') return input.heightHazardFactors?.length ? 'hazard_factor' : null;
  if (input.type !== 'hot_work') return null;
  // A window is shorter than a night, so it touches one only if its first or last millisecond does.
  const bounds = [input.startAt, addDuration(input.endAt, -1)].map((instant) => toLocalDateTime(instant, timeZone));
  if (bounds.some(({ date }) => holidayDates.includes(date))) return 'holiday';
  if (bounds.some(({ date }) => getWeekday(date) >= SATURDAY)) return 'weekend';
  return bounds.some(({ time }) => time >= NIGHT_START_TIME || time < NIGHT_END_TIME) ? 'night' : null;
}

export function deriveGrade(input: GradeInput, plant: PlantCalendar): Grading {
  const baseGrade = getBaseGrade(input);
  const scale = GRADE_SCALES[input.type] ?? [];
  const nextGrade = baseGrade && scale[scale.indexOf(baseGrade) + 1];
  const gradeUpgrade = findGradeUpgrade(input, plant);
  return nextGrade && gradeUpgrade ? { grade: nextGrade, gradeUpgrade } : { grade: baseGrade, gradeUpgrade: null };
}

export function listRequiredRoles({ type, grade }: Pick<Permit, 'type' | 'grade'>): ApproverRole[] {
  const scale = GRADE_SCALES[type] ?? [];
  if (grade === null || grade === scale[0]) return ['supervisor'];
  return grade === scale.at(-1) ? [...APPROVER_ROLES] : ['supervisor', 'ehs'];
}
