import type { Figure } from '@plant-safety/domain/dashboard/dashboard-figures';
import type { FigureSelection } from '@plant-safety/domain/dashboard/dashboard-schema';
import { router } from 'expo-router';

/** The figures that share one list screen, as its chips. */
interface FigureGroup {
  name: 'rounds' | 'openHazards' | 'overdueItems' | 'activePermits' | 'hazardTrend' | 'permitTrend' | 'fixes';
  figures: Figure[];
}

const FIGURE_GROUPS: FigureGroup[] = [
  { name: 'rounds', figures: ['completedRounds', 'missedRounds'] },
  { name: 'openHazards', figures: ['openHazards', 'openMajorHazards', 'openGeneralHazards'] },
  { name: 'overdueItems', figures: ['overdueItems', 'overdueRounds', 'overdueHazards', 'overdueWorkOrders'] },
  { name: 'activePermits', figures: ['activePermits', 'endingPermits'] },
  { name: 'hazardTrend', figures: ['reportedHazards', 'closedHazards'] },
  { name: 'permitTrend', figures: ['startedPermits'] },
  { name: 'fixes', figures: ['onTimeFixes', 'lateFixes'] },
];

export function getFigureGroup(figure: Figure): FigureGroup {
  const group = FIGURE_GROUPS.find(({ figures }) => figures.includes(figure));
  if (!group) throw new Error(`FIGURE_GROUPS lacks figure ${figure}`);
  return group;
}

export function openFigureList({ figure, areaId, equipmentId }: FigureSelection): void {
  const params = { ...(areaId && { areaId }), ...(equipmentId && { equipmentId }) };
  router.push({ pathname: `/dashboard/${figure}`, params });
}
