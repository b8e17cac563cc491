import { canImportKind } from '@plant-safety/domain/imports/import-permissions';
import type { ImportKind } from '@plant-safety/domain/imports/import-schema';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import type { MenuItem } from '../../ui/screens/action-menu';

/** A list's menu item and empty-state button. False when the user's role cannot import `kind`. */
export function useImportAction(kind: ImportKind): MenuItem | false {
  const t = useTranslate();
  const user = useCurrentUser();
  if (!canImportKind(user, kind)) return false;
  return { label: t('imports.action'), icon: FileSpreadsheet, onPress: () => router.push(`/imports?kind=${kind}`) };
}
