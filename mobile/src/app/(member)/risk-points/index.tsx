export { RiskRegisterScreen as default } from '../../../features/risk-points/risk-register-screen';
