export { CertificateFormScreen as default } from '../../../features/certificates/certificate-form-screen';
