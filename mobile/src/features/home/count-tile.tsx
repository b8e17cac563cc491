import { RESOURCE_PATHS, type RecordType } from '@plant-safety/domain/records/resource-paths';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { scaleTextWidth, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface CountTileProps {
  label: string;
  recordType: RecordType;
  /** The key of the list view that has the counted records. */
  view: string;
  count: number;
  overdueCount?: number;
  /** A narrow tile has no room for a badge beside its count. */
  isNarrow?: boolean;
}

/** Fits the longest word of a label at the default text size. */
const MIN_TILE_WIDTH = 84;

export function CountTile({
  label,
  recordType,
  view,
  count,
  overdueCount = 0,
  isNarrow,
}: CountTileProps): ReactElement {
  const t = useTranslate();
  const overdueText = overdueCount > 0 && t('home.counts.overdue', { total: overdueCount });
  return (
    <Touchable
      aria-label={[`${label}: ${count}`, overdueText].filter(Boolean).join(', ')}
      style={{ flexGrow: 1, flexBasis: scaleTextWidth(MIN_TILE_WIDTH) }}
      onPress={() => router.push({ pathname: RESOURCE_PATHS[recordType], params: count > 0 ? { view } : {} })}
    >
      <Card style={styles.card}>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="largeTitle">{count}</Text>
          {overdueText && !isNarrow ? (
            <Badge tone="danger" label={overdueText} />
          ) : (
            <Icon icon={RECORD_ICONS[recordType]} />
          )}
        </Row>
        <Text variant="label">{label}</Text>
        {overdueText && isNarrow ? (
          <Text variant="badge" color="danger">
            {overdueText}
          </Text>
        ) : null}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: spacing.md, paddingRight: 10 },
});
