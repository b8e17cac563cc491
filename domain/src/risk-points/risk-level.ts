/** The values of likelihood and of severity. */
export const RISK_RATINGS = [1, 2, 3, 4, 5] as const;
/** Most severe first. */
export const RISK_LEVELS = ['critical', 'high', 'medium', 'low'] as const;

export type RiskRating = (typeof RISK_RATINGS)[number];
export type RiskLevel = (typeof RISK_LEVELS)[number];

/** A cell of the risk matrix. */
export interface RiskCell {
  likelihood: RiskRating;
  severity: RiskRating;
}

export interface RiskAssessment {
  score: number;
  level: RiskLevel;
}

function getRiskLevel(score: number): RiskLevel {
  if (score >= 20) return 'critical';
  if (score >= 10) return 'high';
  return score >= 5 ? 'medium' : 'low';
}

export function assessRisk({ likelihood, severity }: RiskCell): RiskAssessment {
  const score = likelihood * severity;
  return { score, level: getRiskLevel(score) };
}

/** Such a risk point needs a control measure, and is flagged while no active route checks it. */
export function requiresControl(level: RiskLevel): boolean {
  return level === 'critical' || level === 'high';
}
