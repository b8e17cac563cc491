import type { Feature } from '../feature-types';
import { listWorkingSetRiskPoints } from './risk-point-repository';
import { registerRiskPointRoutes } from './risk-point-routes';

export const riskPointFeature: Feature = {
  registerRoutes: registerRiskPointRoutes,
  workingSet: { risk_point: listWorkingSetRiskPoints },
};
