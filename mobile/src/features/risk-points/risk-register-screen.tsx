import { isUncovered } from '@plant-safety/domain/risk-points/risk-coverage';
import { RISK_LEVELS, type RiskCell } from '@plant-safety/domain/risk-points/risk-level';
import { canEditRiskPoints } from '@plant-safety/domain/risk-points/risk-point-permissions';
import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RouteOff from 'lucide-react-native/icons/route-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { Button, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Column } from '../../ui/layout';
import { ListToolbar } from '../../ui/list-toolbar';
import { Notice } from '../../ui/notice';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { Screen } from '../../ui/screens/screen';
import { SearchField } from '../../ui/search-field';
import { filterBySearch } from '../../ui/search-filter';
import { EmptyState } from '../../ui/states/empty-state';
import { NoMatchState } from '../../ui/states/error-state';
import { joinFacts } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { AreaChipBar } from '../areas/area-chip-bar';
import { useOpenHazards } from '../hazards/use-hazards';
import { useImportAction } from '../imports/use-import-action';
import { isSameCell, RiskMatrix } from './risk-matrix';
import { RiskRegisterRow } from './risk-register-row';
import { useActiveRiskPoints, useActiveRouteCounts } from './use-risk-points';

function useSearchMatches(riskPoints: RiskPoint[], search: string): RiskPoint[] {
  const equipmentTable = useRecordTable('equipment');
  return filterBySearch(riskPoints, search, ({ name, measures, equipmentIds }) => [
    name,
    ...measures,
    ...equipmentIds.map((id) => equipmentTable.get(id)?.tag),
  ]);
}

/** The matrix, and the risk points by level. A cell or the uncovered notice narrows the list. */
function RiskLevelList({ riskPoints, hasMatrix }: { riskPoints: RiskPoint[]; hasMatrix: boolean }): ReactElement {
  const t = useTranslate();
  const { engine } = useSession();
  const routeCounts = useActiveRouteCounts();
  const openHazards = useOpenHazards();
  const [selection, setSelection] = useState<RiskCell | 'uncovered' | null>(null);
  const selectedCell = selection === 'uncovered' ? null : selection;
  const uncoveredRiskPoints = riskPoints.filter((riskPoint) => isUncovered(riskPoint, routeCounts));
  const showsUncovered = selection === 'uncovered' && uncoveredRiskPoints.length > 0;
  const listedRiskPoints = showsUncovered
    ? uncoveredRiskPoints
    : riskPoints.filter((riskPoint) => !selectedCell || isSameCell(riskPoint, selectedCell));
  const levelCounts = new Map(
    RISK_LEVELS.map((level) => [level, listedRiskPoints.filter((riskPoint) => riskPoint.level === level).length]),
  );

  const header = (
    <Column style={{ paddingBottom: spacing.md }}>
      <RiskMatrix riskPoints={riskPoints} selectedCell={selectedCell} onSelect={setSelection} />
      {selectedCell && (
        <Notice
          tone="brand"
          icon={SlidersHorizontal}
          title={t('riskPoints.formula', { ...selectedCell })}
          text={t('riskPoints.showAll')}
          onPress={() => setSelection(null)}
        />
      )}
      {!selectedCell && uncoveredRiskPoints.length > 0 && (
        <Notice
          tone="warning"
          icon={RouteOff}
          title={t('riskPoints.uncovered.summary', { count: uncoveredRiskPoints.length })}
          text={showsUncovered ? t('riskPoints.showAll') : null}
          onPress={() => setSelection(showsUncovered ? null : 'uncovered')}
        />
      )}
    </Column>
  );
  return (
    <CardList
      items={listedRiskPoints}
      getKey={(riskPoint) => riskPoint.id}
      getSectionTitle={({ level }) => joinFacts(t(`riskPoints.levels.${level}`), String(levelCounts.get(level)))}
      renderRow={(riskPoint) => (
        <RiskRegisterRow
          riskPoint={riskPoint}
          routeCounts={routeCounts}
          openHazardCount={openHazards.filter(({ riskPointId }) => riskPointId === riskPoint.id).length}
        />
      )}
      header={hasMatrix ? header : undefined}
      emptyState={<NoMatchState />}
      onRefresh={() => engine.synchronize()}
    />
  );
}

function RiskRegister({ riskPoints }: { riskPoints: RiskPoint[] }): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const [areaId, setAreaId] = useState<string | null>(null);
  const matches = useSearchMatches(riskPoints, search).filter((riskPoint) => !areaId || riskPoint.areaId === areaId);
  // Below the matrix, the keyboard would cover the search results.
  const hasMatrix = search === '';
  return (
    <>
      <ListToolbar>
        <SearchField placeholder={t('riskPoints.searchPlaceholder')} value={search} onChange={setSearch} />
        <AreaChipBar value={areaId} onChange={setAreaId} />
      </ListToolbar>
      <RiskLevelList key={String(hasMatrix)} riskPoints={matches} hasMatrix={hasMatrix} />
    </>
  );
}

export function RiskRegisterScreen(): ReactElement {
  const t = useTranslate();
  const riskPoints = useActiveRiskPoints();
  const canEdit = canEditRiskPoints(useCurrentUser());
  const importAction = useImportAction('risk-points');
  const createAction = { icon: Plus, label: t('riskPoints.add'), onPress: () => router.push('/risk-points/new') };
  if (riskPoints.length === 0) {
    return (
      <Screen title={t('riskPoints.title')}>
        <EmptyState icon={RECORD_ICONS.risk_point} title={t('common.nothingYet')} text={t('riskPoints.emptyText')}>
          {canEdit && <Button {...createAction} />}
          {importAction && <Button variant="secondary" {...importAction} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('riskPoints.title')}
      headerAction={canEdit && <IconButton {...createAction} />}
      menuItems={[importAction]}
      isScrollable={false}
    >
      <RiskRegister riskPoints={riskPoints} />
    </Screen>
  );
}
