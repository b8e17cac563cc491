import type { ImportKind } from '@plant-safety/domain/imports/import-schema';
import type { Translate } from '@plant-safety/locales/translator';
import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { usePlantState } from '../../session/use-session';
import { Button, type ButtonProps } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ScreenFooter } from '../../ui/screens/screen';
import { Text } from '../../ui/text';
import type { ImportFlow } from './use-import-flow';

interface ImportFooterProps {
  kind: ImportKind;
  flow: ImportFlow;
}

/** The primary action is first. */
function listActions({ kind, flow }: ImportFooterProps, t: Translate): ButtonProps[] {
  const { state } = flow;
  if (!state) return [{ label: t('imports.chooseFile'), icon: FolderOpen, onPress: flow.pickFile }];
  const { file } = state;
  const pickAction = { label: t('imports.chooseOtherFile'), icon: FolderOpen, onPress: flow.pickFile };

  switch (state.step) {
    case 'checking':
    case 'saving':
      return [];
    case 'checkFailed': {
      const { clientErrorCode } = state.failure;
      if (clientErrorCode === null) return [{ label: t('common.retry'), onPress: () => flow.checkFile(file) }];
      if (clientErrorCode !== 'undecodable_text' || file.encoding !== 'utf-8') return [pickAction];
      return [
        { label: t('imports.readAsChinese'), onPress: () => flow.checkFile({ ...file, encoding: 'gb18030' }) },
        pickAction,
      ];
    }
    case 'saveFailed':
      return [{ label: t('common.retry'), onPress: () => flow.saveFile(file) }];
    case 'checked': {
      const count = state.result.createdCount + state.result.updatedCount;
      return count === 0
        ? [pickAction]
        : [{ label: t('imports.submit', { count }), onPress: () => flow.saveFile(file) }];
    }
    case 'saved':
      return [
        { label: t(`imports.kinds.${kind}.open`), onPress: () => router.dismissTo(`/${kind}`) },
        { label: t('imports.importMore'), onPress: flow.clearFile },
      ];
  }
}

export function ImportFooter(props: ImportFooterProps): ReactElement | null {
  const t = useTranslate();
  const isOnline = usePlantState((state) => state.isOnline);
  const [primaryAction, secondaryAction] = listActions(props, t);
  if (!primaryAction) return null;
  return (
    <ScreenFooter>
      <Column fill gap="sm">
        {!isOnline && props.flow.state?.step !== 'saved' && (
          <Text variant="secondary" align="center">
            {t('imports.offline')}
          </Text>
        )}
        <Button {...primaryAction} />
        {secondaryAction && <Button compact variant="secondary" {...secondaryAction} />}
      </Column>
    </ScreenFooter>
  );
}
