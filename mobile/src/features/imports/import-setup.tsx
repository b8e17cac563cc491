import { canImportKind } from '@plant-safety/domain/imports/import-permissions';
import { IMPORT_KINDS, type ImportKind } from '@plant-safety/domain/imports/import-schema';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FactList } from '../../ui/fact-list';
import { FieldFrame } from '../../ui/forms/field-frame';
import { IconTile, type IconComponent } from '../../ui/icon';
import { CheckRow } from '../../ui/list-row';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { Text } from '../../ui/text';
import { useShareExport } from '../exports/use-share-export';

const KIND_ICONS: Record<ImportKind, IconComponent> = {
  equipment: RECORD_ICONS.equipment,
  'risk-points': RECORD_ICONS.risk_point,
  routes: RECORD_ICONS.route,
  courses: RECORD_ICONS.course,
};

interface ImportSetupProps {
  kind: ImportKind;
  onChangeKind(kind: ImportKind): void;
}

/** The choice of what to import, with its columns and template. */
export function ImportSetup({ kind, onChangeKind }: ImportSetupProps): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const shareExport = useShareExport();

  function shareTemplate(): Promise<void> {
    const nameParts = [t(`imports.kinds.${kind}.name`), t('imports.template')];
    return shareExport({ path: `/imports/${kind}/template`, nameParts, format: 'xlsx' });
  }

  return (
    <>
      <FieldFrame label={t('imports.kindLabel')}>
        <ListCard>
          {IMPORT_KINDS.filter((option) => canImportKind(user, option)).map((option) => (
            <CheckRow
              key={option}
              role="radio"
              title={t(`imports.kinds.${option}.name`)}
              subtitle={t(`imports.kinds.${option}.summary`)}
              leading={<IconTile icon={KIND_ICONS[option]} tone={option === kind ? 'brand' : 'neutral'} />}
              value={option === kind}
              onChange={() => onChangeKind(option)}
            />
          ))}
        </ListCard>
      </FieldFrame>
      <FactList
        facts={[
          { label: t('imports.requiredColumns'), value: t(`imports.kinds.${kind}.requiredColumns`) },
          { label: t('imports.optionalColumns'), value: t(`imports.kinds.${kind}.optionalColumns`) },
        ]}
      />
      <Button compact variant="tinted" icon={Download} label={t('imports.getTemplate')} onPress={shareTemplate} />
      <Text variant="secondary">{t('imports.rules')}</Text>
    </>
  );
}
