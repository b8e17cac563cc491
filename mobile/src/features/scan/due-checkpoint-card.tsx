import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser } from '../../session/use-records';
import { usePlantState } from '../../session/use-session';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, spacing, useTheme } from '../../ui/theme';
import { openRoundRun } from '../rounds/round-navigation';
import { findDueCheckpoint } from './scan-target';

/** On a screen that a scan opened, leads to the unchecked checkpoint that has the same code. */
export function DueCheckpointCard(): ReactElement | null {
  const t = useTranslate();
  const { colors } = useTheme();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const context = { records: usePlantState((state) => state.records), user: useCurrentUser(), now: useNow() };
  const dueCheckpoint = code ? findDueCheckpoint(code, context) : undefined;
  if (!dueCheckpoint || dueCheckpoint.hasResult) return null;
  const { round, checkpoint } = dueCheckpoint;
  return (
    <Column style={{ padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.hero }}>
      <Column gap="xs">
        <Text variant="secondary" color="onHeroSecondary">
          {t('scan.dueCheckpoint', { routeName: round.routeName })}
        </Text>
        <Text variant="title" color="onHero">
          {checkpoint.name}
        </Text>
      </Column>
      <Button variant="onHero" label={t('scan.openCheckpoint')} onPress={() => openRoundRun(round.id, code)} />
    </Column>
  );
}
