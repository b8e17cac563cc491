import type { CheckpointInput, RouteInput } from '@plant-safety/domain/routes/route-schema';
import type { DemoAccountName } from './demo-accounts';

export interface DemoCheckpoint extends Pick<CheckpointInput, 'name' | 'unit' | 'min' | 'max'> {
  tag: string;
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
      { tag: 'V-101', name: 'Catalyst drum closed and dry' },
      { tag: 'P-101A', name: 'No unusual noise or vibration' },
      { tag: 'A-101', name: 'Agitator seal oil in sight glass' },
      {
        tag: 'R-101',
        name: 'Jacket outlet temperature',
        unit: '°C',
        min: 60,
        max: 100,
        typicalReading: 82,
        finalReadings: [84, 88, 87, 94],
      },
      { tag: 'R-101', name: 'Reactor pressure', unit: 'kPa', min: 180, max: 260, typicalReading: 215 },
      { tag: 'PSV-101', name: 'Safety valve inlet locked open' },
    ],
  },
  {
    name: 'Pump house round',
    frequency: 'daily',
    ageHours: 718,
    inspectors: ['worker', 'operator'],
    checkpoints: [
      { tag: 'P-201A', name: 'No leak at the seal' },
      {
        tag: 'P-201A',
        name: 'Bearing temperature',
        unit: '°C',
        max: 75,
        typicalReading: 54,
        finalReadings: [57, 62, 66, 71],
      },
      { tag: 'GD-201', name: 'Gas detector shows no fault' },
    ],
  },
  {
    name: 'Tank farm round',
    frequency: 'daily',
    ageHours: 718,
    inspectors: ['worker'],
    ending: 'overdue',
    checkpoints: [
      { tag: 'T-302', name: 'Methanol tank level', unit: '%', min: 15, max: 85, typicalReading: 62 },
      { tag: 'T-302', name: 'Bund drain valve closed' },
      { tag: 'FS-301', name: 'Foam station accessible' },
    ],
  },
  {
    name: 'Distillation patrol',
    frequency: 'interval',
    intervalHours: 4,
    ageHours: 96,
    inspectors: ['operator'],
    checkpoints: [
      { tag: 'C-401', name: 'Column top temperature', unit: '°C', min: 54, max: 60, typicalReading: 57 },
      {
        tag: 'V-401',
        name: 'Reflux drum level',
        unit: '%',
        min: 30,
        max: 70,
        typicalReading: 50,
        finalReadings: [74, 58],
      },
      { tag: 'P-401', name: 'Reflux pump runs smoothly' },
    ],
  },
  {
    name: 'Emergency equipment check',
    frequency: 'weekly',
    ageHours: 718,
    inspectors: ['technician'],
    checkpoints: [
      { tag: 'P-501', name: 'Fire main pressure', unit: 'bar', min: 7, typicalReading: 8.4 },
      { tag: 'G-501', name: 'Generator starts on test' },
    ],
  },
];
