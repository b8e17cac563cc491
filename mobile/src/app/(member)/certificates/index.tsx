export { CertificateListScreen as default } from '../../../features/certificates/certificate-list-screen';
