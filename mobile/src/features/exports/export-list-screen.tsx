import { canExportRecords } from '@plant-safety/domain/exports/export-permissions';
import { LEDGER_RESOURCES, type LedgerResource } from '@plant-safety/domain/exports/export-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { ListCard } from '../../ui/card';
import { IconTile, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { Text } from '../../ui/text';

const LEDGER_ICONS: Record<LedgerResource, IconComponent> = {
  equipment: RECORD_ICONS.equipment,
  hazards: RECORD_ICONS.hazard,
  permits: RECORD_ICONS.permit,
  results: RECORD_ICONS.round,
  'risk-points': RECORD_ICONS.risk_point,
  'training-records': RECORD_ICONS.course,
  'work-orders': RECORD_ICONS.work_order,
};

export function ExportListScreen(): ReactElement {
  const t = useTranslate();
  return (
    <RoleGuard title={t('exports.title')} isAllowed={canExportRecords}>
      <Screen title={t('exports.title')}>
        <ListCard>
          {LEDGER_RESOURCES.map((resource) => (
            <ListRow
              key={resource}
              title={t(`exports.ledgers.${resource}`)}
              subtitle={t(`exports.summaries.${resource}`)}
              leading={<IconTile icon={LEDGER_ICONS[resource]} tone="brand" />}
              onPress={() => router.push(`/exports/${resource}`)}
            />
          ))}
        </ListCard>
        <Text variant="secondary">{t('exports.singleRecordHint')}</Text>
      </Screen>
    </RoleGuard>
  );
}
