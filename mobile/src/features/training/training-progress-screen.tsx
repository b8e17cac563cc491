import { canReadTrainingProgress } from '@plant-safety/domain/training/training-permissions';
import type { TrainingCompletion, TrainingCounts } from '@plant-safety/domain/training/training-progress';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { useRecordTable } from '../../session/use-records';
import { Avatar } from '../../ui/avatar';
import { CardList } from '../../ui/card-list';
import { ChipBar } from '../../ui/chips';
import { compareNames } from '../../ui/compare-text';
import { Column } from '../../ui/layout';
import { ListToolbar } from '../../ui/list-toolbar';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { SearchField } from '../../ui/search-field';
import { filterBySearch } from '../../ui/search-filter';
import { NoMatchState } from '../../ui/states/error-state';
import { spacing } from '../../ui/theme';
import { AreaChipBar } from '../areas/area-chip-bar';
import { CompletionCard, CompletionRow, ProgressPlaceholder } from './completion-views';
import { openCourseProgress, openLearnerProgress } from './training-navigation';

const GROUPINGS = ['courses', 'users'] as const;

type Grouping = (typeof GROUPINGS)[number];
type CompletionGroup = TrainingCounts & { id: string; name: string };

/** Most overdue assignments first, then lowest completion. */
function compareGroups(first: CompletionGroup, second: CompletionGroup): number {
  return (
    second.overdueCount - first.overdueCount ||
    first.passCount / first.assignmentCount - second.passCount / second.assignmentCount ||
    compareNames(first, second)
  );
}

function TrainingProgress(): ReactElement {
  const t = useTranslate();
  const courseTable = useRecordTable('course');
  const userTable = useRecordTable('user');
  const [areaId, setAreaId] = useState(useLocalSearchParams<{ areaId?: string }>().areaId ?? null);
  const query = useOnlineQuery<TrainingCompletion>('/training-progress', { areaId });
  const [grouping, setGrouping] = useState<Grouping>('courses');
  const [search, setSearch] = useState('');
  const isByCourse = grouping === 'courses';
  const getName = (id: string): string => (isByCourse ? courseTable.get(id)?.title : userTable.get(id)?.name) ?? '';
  const openGroup = isByCourse ? openCourseProgress : openLearnerProgress;
  const allGroups = (query.data?.[grouping] ?? []).map((group) => ({ ...group, name: getName(group.id) }));
  const groups = filterBySearch(allGroups, search, ({ name }) => [name]).sort(compareGroups);

  const header = (
    <Column style={{ paddingBottom: spacing.md }}>
      {query.data && search === '' && <CompletionCard label={t('training.progress.completion')} counts={query.data} />}
      <ChipBar
        options={GROUPINGS.map((value) => ({ value, label: t(`training.progress.groupings.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
    </Column>
  );
  return (
    <Screen title={t('training.progress.title')} isScrollable={false}>
      <ListToolbar>
        <SearchField placeholder={t('common.search')} value={search} onChange={setSearch} />
        <AreaChipBar value={areaId} onChange={setAreaId} />
      </ListToolbar>
      <CardList
        key={grouping}
        items={groups}
        getKey={(group) => group.id}
        renderRow={(group) => (
          <CompletionRow
            title={group.name}
            leading={!isByCourse && <Avatar name={group.name} size={40} />}
            counts={group}
            onPress={() => openGroup(group.id)}
          />
        )}
        header={header}
        emptyState={query.data && search !== '' ? <NoMatchState /> : <ProgressPlaceholder query={query} />}
        onRefresh={() => query.refetch({ throwOnError: true })}
      />
    </Screen>
  );
}

export function TrainingProgressScreen(): ReactElement {
  return (
    <RoleGuard title={useTranslate()('training.progress.title')} isAllowed={canReadTrainingProgress}>
      <TrainingProgress />
    </RoleGuard>
  );
}
