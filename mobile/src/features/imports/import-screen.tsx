import { canImportKind, canImportRecords } from '@plant-safety/domain/imports/import-permissions';
import { IMPORT_KINDS, type ImportKind } from '@plant-safety/domain/imports/import-schema';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { ImportFileCard } from './import-file-card';
import { ImportFooter } from './import-footer';
import { ImportPreview } from './import-preview';
import { ImportSetup } from './import-setup';
import { ImportFailureNotice, ImportProgress, ImportSuccess } from './import-states';
import { RowErrorList } from './row-error-list';
import { useImportFlow, type ImportState } from './use-import-flow';

function ImportStep({ kind, state }: { kind: ImportKind; state: ImportState }): ReactElement {
  switch (state.step) {
    case 'checking':
    case 'saving':
      return <ImportProgress step={state.step} />;
    case 'checkFailed':
    case 'saveFailed':
      return <ImportFailureNotice step={state.step} failure={state.failure} />;
    case 'checked':
      if (state.result.errorCount > 0) return <RowErrorList result={state.result} />;
      return <ImportPreview kind={kind} result={state.result} />;
    case 'saved':
      return <ImportSuccess result={state.result} />;
  }
}

function SpreadsheetImport({ initialKind }: { initialKind: ImportKind }): ReactElement {
  const t = useTranslate();
  const [kind, setKind] = useState(initialKind);
  const flow = useImportFlow(kind);
  const { state } = flow;
  return (
    // The key resets the scroll position at each step.
    <Screen
      key={state?.step}
      title={t(state ? `imports.kinds.${kind}.title` : 'imports.title')}
      footer={<ImportFooter kind={kind} flow={flow} />}
    >
      {!state && <ImportSetup kind={kind} onChangeKind={setKind} />}
      {state && state.step !== 'saved' && <ImportFileCard state={state} flow={flow} />}
      {state && <ImportStep kind={kind} state={state} />}
    </Screen>
  );
}

export function ImportScreen({ kindName }: { kindName?: string }): ReactElement {
  const t = useTranslate();
  const kind = IMPORT_KINDS.find((candidate) => candidate === kindName);
  return (
    <RoleGuard title={t('imports.title')} isAllowed={kind ? (user) => canImportKind(user, kind) : canImportRecords}>
      <SpreadsheetImport key={kind} initialKind={kind ?? 'equipment'} />
    </RoleGuard>
  );
}
