import { hasRiskCheckpoint, isUncovered } from '@plant-safety/domain/risk-points/risk-coverage';
import { canEditRiskPoints } from '@plant-safety/domain/risk-points/risk-point-permissions';
import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { canEditRoutes } from '@plant-safety/domain/routes/route-permissions';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecord, useStoredRecords } from '../../session/use-records';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { compareNames } from '../../ui/compare-text';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { useArchiveAction } from '../../ui/records/use-archive-action';
import { Screen, ScreenFooter } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { joinFacts } from '../../ui/text';
import { EquipmentLinkRow } from '../equipment/equipment-rows';
import { openHazardForm } from '../hazards/hazard-navigation';
import { RouteRow } from '../routes/route-rows';
import { AddToRouteSheet } from './add-to-route-sheet';
import { MeasureList } from './measure-list';
import { LastCheckSection, RiskHazardSection } from './risk-point-activity';
import { RiskScoreCard } from './risk-score-card';
import { useActiveRouteCounts } from './use-risk-points';

function RiskPointSections({ riskPoint: { id, measures, equipmentIds } }: { riskPoint: RiskPoint }): ReactElement {
  const t = useTranslate();
  const routes = useStoredRecords('route')
    .filter((route) => route.archivedAt === null && hasRiskCheckpoint(route, id))
    .sort(compareNames);
  return (
    <>
      {measures.length > 0 && (
        <Section title={t('riskPoints.measures')}>
          <MeasureList measures={measures} />
        </Section>
      )}
      <ListSection title={t('riskPoints.routes')}>
        {routes.map((route) => (
          <RouteRow key={route.id} route={route} />
        ))}
      </ListSection>
      <LastCheckSection riskPointId={id} />
      <ListSection title={t('equipment.title')}>
        {equipmentIds.map((equipmentId) => (
          <EquipmentLinkRow key={equipmentId} equipmentId={equipmentId} hasStatus />
        ))}
      </ListSection>
      <RiskHazardSection riskPointId={id} />
    </>
  );
}

function reportHazard({ id, areaId, equipmentIds }: RiskPoint): void {
  openHazardForm({ riskPointId: id, areaId, ...(equipmentIds.length === 1 && { equipmentId: equipmentIds[0] }) });
}

function RiskPointDetail({ riskPoint }: { riskPoint: RiskPoint }): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const area = useStoredRecord('area', riskPoint.areaId);
  const owner = useStoredRecord('user', riskPoint.ownerId);
  const needsRoute = isUncovered(riskPoint, useActiveRouteCounts());
  const [isRouteSheetOpen, setIsRouteSheetOpen] = useState(false);
  const archiveAction = useArchiveAction({
    recordType: 'risk_point',
    recordId: riskPoint.id,
    title: t('riskPoints.archive'),
    text: t('riskPoints.archiveText'),
  });
  const isActive = riskPoint.archivedAt === null;

  const menuItems = [
    { label: t('riskPoints.edit'), icon: Pencil, onPress: () => router.push(`/risk-points/${riskPoint.id}/edit`) },
    archiveAction.menuItem,
  ];
  const footer = (
    <ScreenFooter>
      <Button fill variant="secondary" label={t('hazards.report')} onPress={() => reportHazard(riskPoint)} />
      {canEditRoutes(user) && riskPoint.measures.length > 0 && (
        <Button
          fill
          variant={needsRoute ? 'primary' : 'tinted'}
          label={t('riskPoints.addToRoute.title')}
          onPress={() => setIsRouteSheetOpen(true)}
        />
      )}
    </ScreenFooter>
  );
  return (
    <Screen
      title={t('riskPoints.riskPoint')}
      menuItems={isActive && canEditRiskPoints(user) ? menuItems : []}
      footer={isActive && footer}
    >
      <RecordHeading
        title={riskPoint.name}
        subtitle={joinFacts(area?.name, owner && t('riskPoints.ownedBy', { name: owner.name }))}
      >
        {!isActive && <Badge label={t('common.archived')} />}
      </RecordHeading>
      {needsRoute && (
        <Notice
          tone="warning"
          icon={RouteOff}
          title={t('riskPoints.uncovered.title')}
          text={t('riskPoints.uncovered.text')}
        />
      )}
      <RiskScoreCard likelihood={riskPoint.likelihood} severity={riskPoint.severity} />
      <RiskPointSections riskPoint={riskPoint} />
      {isRouteSheetOpen && <AddToRouteSheet riskPoint={riskPoint} onClose={() => setIsRouteSheetOpen(false)} />}
      {archiveAction.sheet}
    </Screen>
  );
}

export function RiskPointDetailScreen({ riskPointId }: { riskPointId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="risk_point" recordId={riskPointId} title={t('riskPoints.riskPoint')}>
      {(riskPoint) => <RiskPointDetail riskPoint={riskPoint} />}
    </RecordLoader>
  );
}
