import { canEditRoutes } from '@plant-safety/domain/routes/route-permissions';
import { isRouteActive } from '@plant-safety/domain/routes/route-schedule';
import type { Route } from '@plant-safety/domain/routes/route-schema';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecord, useStoredRecords } from '../../session/use-records';
import { useSaveRecord } from '../../session/use-save-record';
import { FactList } from '../../ui/fact-list';
import { ListSection } from '../../ui/list-section';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { useArchiveAction } from '../../ui/records/use-archive-action';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { joinFacts } from '../../ui/text';
import { useRouteLabelsMenuItem } from '../exports/export-actions';
import { useUserNameFormatter } from '../users/use-user-name-formatter';
import { CheckpointLinks } from './checkpoint-links';
import { CheckpointRow, RouteStateBadge } from './route-rows';
import { formatSchedule } from './route-text';
import { NextRoundNotice } from './schedule-fields';

function RouteDetail({ route }: { route: Route }): ReactElement {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const area = useStoredRecord('area', route.areaId);
  const rounds = useStoredRecords('round').filter(({ routeId }) => routeId === route.id);
  const saveRoute = useSaveRecord('route', route);
  const labelsMenuItem = useRouteLabelsMenuItem(route);
  const archiveAction = useArchiveAction({
    recordType: 'route',
    recordId: route.id,
    title: t('routes.archive'),
    text: t('routes.archiveText'),
  });
  const canEdit = canEditRoutes(useCurrentUser()) && route.archivedAt === null;
  const assigneeNames = formatNames(...route.assigneeIds);
  const editButton = { label: t('routes.edit'), icon: Pencil, onPress: () => router.push(`/routes/${route.id}/edit`) };
  return (
    <Screen
      title={t('routes.route')}
      menuItems={[
        labelsMenuItem,
        canEdit && {
          label: t(route.paused ? 'routes.resume' : 'routes.pause'),
          icon: route.paused ? Play : Pause,
          onPress: () => saveRoute({ paused: !route.paused }),
        },
        canEdit && archiveAction.menuItem,
      ]}
      footer={canEdit && <ActionFooter buttons={[editButton]} />}
    >
      <RecordHeading title={route.name} subtitle={joinFacts(area?.name, formatSchedule(route, t))}>
        <RouteStateBadge route={route} />
      </RecordHeading>
      {isRouteActive(route) && <NextRoundNotice schedule={route} rounds={rounds} />}
      <FactList facts={[{ label: t('routes.assignees'), value: assigneeNames || t('routes.supervisorsOnly') }]} />
      <ListSection title={t('routes.checkpoints')}>
        {route.checkpoints.map((checkpoint, index) => (
          <CheckpointRow key={checkpoint.id} checkpoint={checkpoint} index={index} />
        ))}
      </ListSection>
      <CheckpointLinks sources={route.checkpoints} />
      {archiveAction.sheet}
    </Screen>
  );
}

export function RouteDetailScreen({ routeId }: { routeId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="route" recordId={routeId} title={t('routes.route')}>
      {(route) => <RouteDetail route={route} />}
    </RecordLoader>
  );
}
