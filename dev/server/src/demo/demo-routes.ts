import type { CheckpointInput, RouteInput } from '@plant-safety/domain/routes/route-schema';
import type { DemoAccountName } from './demo-accounts';

/** A process parameter of the same name supplies the limits. */
export interface DemoCheckpoint extends Pick<CheckpointInput, 'name' | 'unit' | 'min' | 'max'> {
  tag: string;
  riskPointName: string;
  /** Present for a numeric checkpoint. */
  typicalReading?: number;
  /** The readings of the last completed rounds. */
  finalReadings?: number[];
}

export interface DemoRoute extends Pick<RouteInput, 'name' | 'frequency' | 'intervalHours' | 'dueTime'> {
  ageHours: number;
  inspectors: [DemoAccountName, ...DemoAccountName[]];
  /** The first checkpoint's equipment determines the area. */
  checkpoints: [DemoCheckpoint, ...DemoCheckpoint[]];
  /** How the history ends: the current round has three results, or the last round was missed. */
  ending?: 'in_progress' | 'overdue';
}

export const DEMO_ROUTES: DemoRoute[] = [
  {
    name: 'Reactor area round',
    frequency: 'shift',
    ageHours: 718,
    inspectors: ['worker', 'operator'],
    ending: 'in_progress',
    checkpoints: [
      { tag: 'V-101', name: 'Catalyst drum closed and dry', riskPointName: 'Catalyst burns during charging' },
      { tag: 'P-101A', name: 'No unusual noise or vibration', riskPointName: 'Runaway reaction in R-101' },
      { tag: 'A-101', name: 'Agitator seal oil in sight glass', riskPointName: 'Agitator seal failure' },
      {
        tag: 'R-101',
        name: 'Jacket outlet temperature',
        riskPointName: 'Runaway reaction in R-101',
        typicalReading: 82,
        finalReadings: [84, 88, 87, 94],
      },
      { tag: 'R-101', name: 'Reactor pressure', riskPointName: 'Reactor overpressure', typicalReading: 215 },
      { tag: 'PSV-101', name: 'Safety valve inlet locked open', riskPointName: 'Reactor overpressure' },
    ],
  },
  {
    name: 'Pump house round',
    frequency: 'daily',
    ageHours: 718,
    inspectors: ['worker', 'operator'],
    checkpoints: [
      { tag: 'P-201A', name: 'No leak at the seal', riskPointName: 'Methanol release at the feed pump seal' },
      {
        tag: 'P-201A',
        name: 'Bearing temperature',
        riskPointName: 'Methanol release at the feed pump seal',
        unit: '°C',
        max: 75,
        typicalReading: 54,
        finalReadings: [57, 62, 66, 71],
      },
      { tag: 'GD-201', name: 'Gas detector shows no fault', riskPointName: 'Vapour explosion in the pump house' },
    ],
  },
  {
    name: 'Tank farm round',
    frequency: 'daily',
    ageHours: 718,
    inspectors: ['worker'],
    ending: 'overdue',
    checkpoints: [
      {
        tag: 'T-302',
        name: 'Methanol tank level',
        riskPointName: 'Methanol tank overfill',
        unit: '%',
        min: 15,
        max: 85,
        typicalReading: 62,
      },
      { tag: 'T-302', name: 'Bund drain valve closed', riskPointName: 'Methanol escapes the bund' },
      { tag: 'FS-301', name: 'Foam station accessible', riskPointName: 'Tank farm fire' },
    ],
  },
  {
    name: 'Distillation patrol',
    frequency: 'interval',
    intervalHours: 4,
    ageHours: 96,
    inspectors: ['operator'],
    checkpoints: [
      { tag: 'C-401', name: 'Column top temperature', riskPointName: 'Column overpressure', typicalReading: 57 },
      {
        tag: 'V-401',
        name: 'Reflux drum level',
        riskPointName: 'Reflux drum overflow',
        typicalReading: 50,
        finalReadings: [74, 58],
      },
      { tag: 'P-401', name: 'Reflux pump runs smoothly', riskPointName: 'Column overpressure' },
    ],
  },
  {
    name: 'Emergency equipment check',
    frequency: 'weekly',
    ageHours: 718,
    inspectors: ['technician'],
    checkpoints: [
      {
        tag: 'P-501',
        name: 'Fire main pressure',
        riskPointName: 'Loss of fire water',
        unit: 'bar',
        min: 7,
        typicalReading: 8.4,
      },
      { tag: 'G-501', name: 'Generator starts on test', riskPointName: 'Power loss stops cooling' },
    ],
  },
];
