import type { Area } from '@plant-safety/domain/areas/area-schema';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import Archive from 'lucide-react-native/icons/archive';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecords } from '../../session/use-records';
import { IconButton } from '../../ui/button';
import { compareNames } from '../../ui/compare-text';
import { ListRow } from '../../ui/list-row';
import { ArchiveSheet } from '../../ui/records/archive-sheet';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { RoleGuard } from '../../ui/screens/role-guard';
import { joinFacts } from '../../ui/text';
import { AreaSheet } from './area-sheet';

export function AreaListScreen(): ReactElement {
  const t = useTranslate();
  const equipmentItems = useStoredRecords('equipment');
  const [sheet, setSheet] = useState<{ area?: Area } | null>(null);
  const [areaToArchive, setAreaToArchive] = useState<Area | null>(null);

  function renderRow(area: Area): ReactElement {
    const count = equipmentItems.filter(({ areaId, archivedAt }) => areaId === area.id && archivedAt === null).length;
    return (
      <ListRow
        title={area.name}
        subtitle={t('areas.equipmentCount', { count })}
        action={
          <>
            <IconButton
              icon={Pencil}
              color="textSecondary"
              label={joinFacts(t('areas.edit'), area.name)}
              onPress={() => setSheet({ area })}
            />
            <IconButton
              icon={Archive}
              color="textSecondary"
              label={t('areas.archive', { name: area.name })}
              onPress={() => setAreaToArchive(area)}
            />
          </>
        }
      />
    );
  }

  return (
    <RoleGuard title={t('areas.title')} isAllowed={canAdministerPlant}>
      <RecordListScreen
        title={t('areas.title')}
        recordType="area"
        views={[{ key: 'all', label: t('common.all'), matches: (area) => area.archivedAt === null }]}
        compareRecords={compareNames}
        searchPlaceholder={t('areas.searchPlaceholder')}
        getSearchTexts={(area) => [area.name]}
        renderRow={renderRow}
        emptyIcon={MapPin}
        emptyText={t('areas.emptyText')}
        createAction={{ label: t('areas.add'), onPress: () => setSheet({}) }}
      >
        {sheet && <AreaSheet area={sheet.area} onClose={() => setSheet(null)} />}
        {areaToArchive && (
          <ArchiveSheet
            recordType="area"
            recordId={areaToArchive.id}
            title={t('areas.archive', { name: areaToArchive.name })}
            text={t('areas.archiveText')}
            onClose={() => setAreaToArchive(null)}
          />
        )}
      </RecordListScreen>
    </RoleGuard>
  );
}
