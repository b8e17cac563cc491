import { canReadDashboard } from '@plant-safety/domain/dashboard/dashboard-permissions';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { IconButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { RoleGuard } from '../../ui/screens/role-guard';
import { Screen } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { ErrorState } from '../../ui/states/error-state';
import { LoadingSkeleton } from '../../ui/states/loading-skeleton';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { AreaChipBar } from '../areas/area-chip-bar';
import { ComplianceTiles, KeyFigureTiles } from './figure-tiles';
import { AreaHazardChart, RepeatedHazardSection } from './hazard-breakdowns';
import { HazardsChart, PermitsChart, RoundsChart } from './trend-charts';
import { useDashboard, type DashboardSectionProps } from './use-dashboard';

interface DashboardSectionsProps extends DashboardSectionProps {
  isStale: boolean;
  onRetry(): void;
}

function DashboardSections({ isStale, onRetry, ...props }: DashboardSectionsProps): ReactElement {
  const t = useTranslate();
  const time = useTimeFormatter().formatShortDateTime(props.dashboard.computedAt);
  return (
    <>
      {isStale && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('dashboard.stale.title', { time })}
          text={t('dashboard.stale.text')}
          onPress={onRetry}
        />
      )}
      <KeyFigureTiles {...props} />
      <Section title={t('dashboard.period')}>
        <RoundsChart {...props} />
        <HazardsChart {...props} />
        <PermitsChart {...props} />
      </Section>
      <ComplianceTiles {...props} />
      <AreaHazardChart dashboard={props.dashboard} />
      <RepeatedHazardSection {...props} />
      <Text variant="caption" align="center">
        {t('dashboard.updatedAt', { time })}
      </Text>
    </>
  );
}

function PlantDashboard(): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [selectedAreaId, setSelectedAreaId] = useState<string | null>(null);
  const areaId = selectedAreaId ?? undefined;
  const { dashboard, isStale, error, reload } = useDashboard(areaId);
  const refresh = useAction(reload);
  const startRefresh = (): void => void refresh.run();
  const placeholder = error ? <ErrorState error={error} onRetry={reload} /> : <LoadingSkeleton />;
  return (
    <Screen
      title={t('dashboard.title')}
      headerAction={<IconButton icon={Share} label={t('exports.title')} onPress={() => router.push('/exports')} />}
      isScrollable={false}
    >
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xxl + bottom }]}
        refreshControl={
          <RefreshControl refreshing={refresh.isRunning} onRefresh={startRefresh} tintColor={colors.brand} />
        }
      >
        <AreaChipBar value={selectedAreaId} onChange={setSelectedAreaId} />
        {dashboard ? (
          <DashboardSections dashboard={dashboard} areaId={areaId} isStale={isStale} onRetry={startRefresh} />
        ) : (
          placeholder
        )}
      </ScrollView>
    </Screen>
  );
}

export function DashboardScreen(): ReactElement {
  const t = useTranslate();
  return (
    <RoleGuard title={t('dashboard.title')} isAllowed={canReadDashboard}>
      <PlantDashboard />
    </RoleGuard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, gap: spacing.md, paddingHorizontal: spacing.lg },
});
