import type { RiskPointInput } from '@plant-safety/domain/risk-points/risk-point-schema';
import type { DemoPlant } from './demo-plant';
import type { Scenario } from './demo-timeline';

interface DemoRiskPoint extends Pick<RiskPointInput, 'name' | 'likelihood' | 'severity' | 'measures'> {
  /** The first tag's equipment determines the area. */
  tags: [string, ...string[]];
}

const DEMO_RISK_POINTS: DemoRiskPoint[] = [
  {
    name: 'Runaway reaction in R-101',
    likelihood: 4,
    severity: 5,
    tags: ['R-101', 'P-101A'],
    measures: [
      'Jacket outlet stays below 100 °C',
      'High-temperature trip in service',
      'Jacket circulation pump runs smoothly',
      'Standby pump lined up',
      'Quench valve accessible',
    ],
  },
  {
    name: 'Methanol tank overfill',
    likelihood: 4,
    severity: 5,
    tags: ['T-302', 'XV-302'],
    measures: [
      'Tank level stays below 85 %',
      'High-level interlock in service',
      'Shut-off valve has air supply',
      'Free volume confirmed before unloading',
    ],
  },
  {
    name: 'Methanol release at the feed pump seal',
    likelihood: 4,
    severity: 4,
    tags: ['P-201A', 'P-201B'],
    measures: ['No leak at the seal', 'Bearing stays below 75 °C', 'Seal pot level in the green band'],
  },
  {
    name: 'Static ignition at loading',
    likelihood: 3,
    severity: 5,
    tags: ['LA-601', 'EG-601'],
    measures: [
      'Earthing monitor shows green before loading',
      'Loading arm reaches the tanker bottom',
      'Bonding cables undamaged',
    ],
  },
  {
    name: 'Column overpressure',
    likelihood: 3,
    severity: 5,
    tags: ['C-401', 'PSV-401'],
    measures: [
      'Top temperature stays between 54 and 60 °C',
      'Cooling water flows to the condenser',
      'Reflux pump runs smoothly',
      'Steam trip in service',
    ],
  },
  {
    name: 'Reactor overpressure',
    likelihood: 3,
    severity: 5,
    tags: ['R-101', 'PSV-101'],
    measures: ['Pressure stays below 260 kPa', 'Safety valve inlet locked open'],
  },
  {
    name: 'Acid splash at sampling',
    likelihood: 4,
    severity: 3,
    tags: ['P-202'],
    measures: ['Face shield and gloves at the sample point', 'Sample valve closes by itself'],
  },
  {
    name: 'Vapour explosion in the pump house',
    likelihood: 2,
    severity: 5,
    tags: ['GD-201'],
    measures: ['Gas detector shows no fault', 'Extract fan running'],
  },
  {
    name: 'Tank farm fire',
    likelihood: 2,
    severity: 5,
    tags: ['T-303', 'FS-301'],
    measures: ['Foam station accessible', 'Nitrogen blanket in service', 'Flame arresters clean'],
  },
  {
    name: 'Loss of fire water',
    likelihood: 2,
    severity: 5,
    tags: ['P-501'],
    measures: ['Fire main stays above 7 bar', 'Pump set to automatic start'],
  },
  {
    name: 'Nitrogen asphyxiation',
    likelihood: 2,
    severity: 5,
    tags: ['V-501'],
    measures: ['Oxygen monitor reads 20.9 %', 'Hose connections capped', 'Warning signs in place'],
  },
  {
    name: 'Methanol escapes the bund',
    likelihood: 3,
    severity: 3,
    tags: ['T-302'],
    measures: ['Bund drain valve closed', 'Rainwater tested before draining'],
  },
  {
    name: 'Catalyst burns during charging',
    likelihood: 3,
    severity: 3,
    tags: ['V-101'],
    measures: ['Catalyst drum closed and dry', 'Acid suit worn while charging'],
  },
  {
    name: 'Agitator seal failure',
    likelihood: 3,
    severity: 3,
    tags: ['A-101'],
    measures: ['Seal oil visible in the sight glass'],
  },
  {
    name: 'Reflux drum overflow',
    likelihood: 3,
    severity: 3,
    tags: ['V-401'],
    measures: ['Level stays between 30 and 70 %', 'High-level alarm in service'],
  },
  {
    name: 'Boiler runs dry',
    likelihood: 2,
    severity: 4,
    tags: ['B-501'],
    measures: ['Low-water cut-out tested weekly', 'Gauge glass blown down each shift'],
  },
  {
    name: 'Power loss stops cooling',
    likelihood: 2,
    severity: 4,
    tags: ['G-501'],
    measures: ['Generator starts on test', 'Fuel tank above half'],
  },
  {
    name: 'Hose failure during methanol unloading',
    likelihood: 2,
    severity: 4,
    tags: ['LA-602'],
    measures: ['Wheels chocked', 'Breakaway coupling fitted'],
  },
  {
    name: 'Caustic leak at the tank outlet',
    likelihood: 2,
    severity: 3,
    tags: ['T-304'],
    measures: ['Flange guards fitted', 'Safety shower within reach'],
  },
  {
    name: 'Acid vapour from the scrubber',
    likelihood: 2,
    severity: 3,
    tags: ['V-301', 'T-301'],
    measures: ['Scrubber liquor above pH 9'],
  },
  {
    name: 'Burns from hot reboiler lines',
    likelihood: 3,
    severity: 2,
    tags: ['E-401'],
    measures: ['Insulation complete'],
  },
  {
    name: 'Legionella in the cooling tower',
    likelihood: 1,
    severity: 4,
    tags: ['CT-501'],
    measures: ['Biocide dosed weekly'],
  },
  {
    name: 'Compressor noise',
    likelihood: 2,
    severity: 2,
    tags: ['K-501'],
    measures: ['Hearing protection worn inside the enclosure'],
  },
  {
    name: 'Spill when cleaning the strainer',
    likelihood: 3,
    severity: 1,
    tags: ['F-201'],
    measures: ['Strainer drained to the slop drum first'],
  },
  { name: 'Slips on the wet weighbridge', likelihood: 2, severity: 2, tags: ['WB-601'], measures: [] },
];

async function createRiskPoints({ users, getLocation }: DemoPlant): Promise<void> {
  for (const { tags, ...fields } of DEMO_RISK_POINTS) {
    await users.ehs.post('/risk-points', {
      ...fields,
      areaId: getLocation(tags[0]).areaId,
      equipmentIds: tags.map((tag) => getLocation(tag).equipmentId),
      ownerId: fields.severity === 5 ? users.supervisor.id : users.nightSupervisor.id,
    });
  }
}

export function listRiskPointScenarios(plant: DemoPlant): Scenario[] {
  return [() => createRiskPoints(plant)];
}
