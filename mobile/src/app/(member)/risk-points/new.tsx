export { RiskPointFormScreen as default } from '../../../features/risk-points/risk-point-form-screen';
