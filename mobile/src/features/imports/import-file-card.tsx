import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Languages from 'lucide-react-native/icons/languages';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { SelectField } from '../../ui/forms/select-field';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ENCODINGS, type ImportFlow, type ImportState } from './use-import-flow';

function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** A wrong encoding can decode to wrong text, so the choice remains once the user has made one. */
function hasEncodingChoice(state: ImportState): boolean {
  if (state.step === 'checkFailed' && state.failure.clientErrorCode === 'undecodable_text') return true;
  return state.file.encoding !== 'utf-8' && (state.step === 'checked' || state.step === 'checkFailed');
}

export function ImportFileCard({ state, flow }: { state: ImportState; flow: ImportFlow }): ReactElement {
  const t = useTranslate();
  const { file, step } = state;
  return (
    <>
      <ListCard>
        <ListRow
          title={file.name}
          subtitle={formatByteCount(file.byteCount)}
          leading={<IconTile icon={FileSpreadsheet} tone="brand" />}
          action={
            step !== 'saving' && (
              <IconButton icon={X} color="textSecondary" label={t('imports.removeFile')} onPress={flow.clearFile} />
            )
          }
        />
      </ListCard>
      {hasEncodingChoice(state) && (
        <SelectField
          label={t('imports.encoding.label')}
          icon={Languages}
          options={ENCODINGS.map((value) => ({ value, label: t(`imports.encoding.${value}`) }))}
          value={file.encoding}
          onChange={(encoding) => void flow.checkFile({ ...file, encoding: encoding ?? file.encoding })}
        />
      )}
    </>
  );
}
