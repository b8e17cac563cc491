import { canEditRoutes } from '@plant-safety/domain/routes/route-permissions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { compareNames } from '../../ui/compare-text';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { useImportAction } from '../imports/use-import-action';
import { RouteRow } from './route-rows';

export function RouteListScreen(): ReactElement {
  const t = useTranslate();
  const canEdit = canEditRoutes(useCurrentUser());
  const importAction = useImportAction('routes');
  return (
    <RecordListScreen
      title={t('routes.title')}
      recordType="route"
      views={[
        { key: 'all', label: t('common.all'), matches: (route) => route.archivedAt === null },
        { key: 'paused', label: t('routes.paused'), matches: (route) => route.archivedAt === null && route.paused },
      ]}
      compareRecords={compareNames}
      searchPlaceholder={t('routes.searchPlaceholder')}
      getSearchTexts={(route) => [route, ...route.checkpoints].map(({ name }) => name)}
      getAreaId={(route) => route.areaId}
      renderRow={(route) => <RouteRow route={route} />}
      emptyIcon={RECORD_ICONS.route}
      emptyText={t('routes.emptyText')}
      createAction={canEdit && { label: t('routes.add'), onPress: () => router.push('/routes/new') }}
      emptyAction={importAction}
      menuItems={[importAction]}
    />
  );
}
