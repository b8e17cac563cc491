import { dashboardSchema, type Dashboard } from '@plant-safety/domain/dashboard/dashboard-schema';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useOnlineQuery } from '../../session/use-online-query';
import { usePlantState, useSession } from '../../session/use-session';

const REFRESH_INTERVAL_MS = 30_000;

export interface DashboardSectionProps {
  dashboard: Dashboard;
  /** Undefined for the whole plant. */
  areaId: string | undefined;
}

interface DashboardQuery {
  dashboard: Dashboard | undefined;
  /** The figures cannot be updated at the moment. */
  isStale: boolean;
  error: Error | null;
  reload(): Promise<unknown>;
}

/** Refreshes the figures while the screen is focused, and keeps the last ones across an app restart. */
export function useDashboard(areaId: string | undefined): DashboardQuery {
  const { drafts } = useSession();
  const isOnline = usePlantState((state) => state.isOnline);
  const { data, error, refetch } = useOnlineQuery<Dashboard>('/dashboard', { areaId });
  const draftKey = `dashboard:${areaId ?? 'plant'}`;
  // An earlier version of the app may have saved another format.
  const savedDashboard = useMemo(() => dashboardSchema.safeParse(drafts.findDraft(draftKey)).data, [drafts, draftKey]);

  useEffect(() => {
    if (data) void drafts.saveDraft(draftKey, data);
  }, [data, drafts, draftKey]);

  useFocusEffect(
    useCallback(() => {
      const refreshDashboard = (): void => void refetch({ cancelRefetch: false });
      refreshDashboard();
      const timer = setInterval(refreshDashboard, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );

  return { dashboard: data ?? savedDashboard, isStale: error !== null || !isOnline, error, reload: () => refetch() };
}
