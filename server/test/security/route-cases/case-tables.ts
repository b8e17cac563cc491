import { ACCOUNT_CASES } from './account-cases';
import { CONFIGURATION_CASES } from './configuration-cases';
import { HAZARD_CASES } from './hazard-cases';
import { IMPORT_CASES } from './import-cases';
import { PERMIT_CASES } from './permit-cases';
import { PLATFORM_CASES } from './platform-cases';
import { REPORT_CASES } from './report-cases';
import { SHIFT_CASES } from './shift-cases';
import { TRAINING_CASES } from './training-cases';
import { WORK_ORDER_CASES } from './work-order-cases';

export const CASES_BY_FEATURE = {
  'dashboard and exports': REPORT_CASES,
  'sync, files and notifications': PLATFORM_CASES,
  configuration: CONFIGURATION_CASES,
  imports: IMPORT_CASES,
  hazards: HAZARD_CASES,
  'work orders': WORK_ORDER_CASES,
  permits: PERMIT_CASES,
  'rounds and handovers': SHIFT_CASES,
  training: TRAINING_CASES,
  'accounts and plants': ACCOUNT_CASES,
};
