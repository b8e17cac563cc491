import type { PdfViewProps } from '@plant-safety/mobile/src/services/app-services';
import type { ReactElement } from 'react';

export function FakePdfView({ uri }: PdfViewProps): ReactElement {
  return (
    <object
      aria-label="PDF"
      type="application/pdf"
      data={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, width: '100%' }}
    />
  );
}
