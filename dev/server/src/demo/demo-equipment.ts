/** Equipment names by tag, for each area. */
export const DEMO_EQUIPMENT: Record<string, Record<string, string>> = {
  'Reactor area': {
    'R-101': 'Esterification reactor',
    'R-102': 'Neutralisation reactor',
    'A-101': 'Reactor agitator',
    'E-101': 'Reflux condenser',
    'V-101': 'Catalyst feed drum',
    'P-101A': 'Jacket circulation pump',
    'P-101B': 'Jacket circulation pump, standby',
    'PSV-101': 'Reactor safety valve',
  },
  'Pump house': {
    'P-201A': 'Methanol feed pump',
    'P-201B': 'Methanol feed pump, standby',
    'P-202': 'Acetic acid feed pump',
    'P-203': 'Product transfer pump',
    'F-201': 'Feed strainer',
    'V-204': 'Slop drum',
    'GD-201': 'Pump house gas detector',
  },
  'Tank farm': {
    'T-301': 'Acetic acid tank',
    'T-302': 'Methanol tank',
    'T-303': 'Methyl acetate tank',
    'T-304': 'Caustic soda tank',
    'V-301': 'Vent scrubber',
    'XV-302': 'Methanol emergency shut-off valve',
    'FS-301': 'Foam station',
  },
  Distillation: {
    'C-401': 'Product column',
    'C-402': 'Methanol recovery column',
    'E-401': 'Product column reboiler',
    'E-402': 'Overhead condenser',
    'V-401': 'Reflux drum',
    'P-401': 'Reflux pump',
    'PSV-401': 'Column safety valve',
  },
  Utilities: {
    'B-501': 'Steam boiler',
    'CT-501': 'Cooling tower',
    'K-501': 'Instrument air compressor',
    'V-501': 'Nitrogen buffer vessel',
    'P-501': 'Fire water pump',
    'G-501': 'Emergency generator',
  },
  'Loading bay': {
    'LA-601': 'Product loading arm',
    'LA-602': 'Methanol unloading arm',
    'EG-601': 'Tanker earthing monitor',
    'EW-601': 'Eyewash and shower',
    'WB-601': 'Weighbridge',
  },
};

export const STOPPED_TAGS = ['P-101B', 'P-201B', 'G-501'];
