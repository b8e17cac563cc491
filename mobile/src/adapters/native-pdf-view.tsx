import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../services/app-services';

export function NativePdfView({ uri, onError }: PdfViewProps): ReactElement {
  // trustAllCerts defaults to true.
  return <Pdf style={{ flex: 1 }} source={{ uri }} trustAllCerts={false} onError={onError} />;
}
