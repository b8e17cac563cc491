import type { Dashboard } from '@plant-safety/domain/dashboard/dashboard-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { useRecordTable, useStoredRecord } from '../../session/use-records';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { LegendSwatch } from '../../ui/charts/legend-swatch';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { joinFacts, Text } from '../../ui/text';
import { createThemedStyles, spacing, touchTarget } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { LocationLine } from '../equipment/location-line';
import { openFigureList } from './figure-groups';
import type { DashboardSectionProps } from './use-dashboard';

type AreaBarProps = Dashboard['openHazardsByArea'][number] & { maxCount: number };

function AreaBar({ areaId, majorCount, generalCount, maxCount }: AreaBarProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const area = useStoredRecord('area', areaId);
  return (
    <Touchable
      aria-label={joinFacts(
        area?.name,
        t('dashboard.majorCount', { total: majorCount }),
        t('dashboard.generalCount', { total: generalCount }),
      )}
      style={styles.areaRow}
      onPress={() => openFigureList({ figure: 'openHazards', areaId })}
    >
      <Text variant="secondary" color="text" numberOfLines={2} style={styles.areaName}>
        {area?.name}
      </Text>
      <View style={styles.bar}>
        {majorCount > 0 && <View style={[styles.majorSegment, { flex: majorCount }]} />}
        {generalCount > 0 && <View style={[styles.generalSegment, { flex: generalCount }]} />}
        <View style={{ flex: maxCount - majorCount - generalCount }} />
      </View>
      <Text variant="label" align="right" style={styles.count}>
        {majorCount + generalCount}
      </Text>
    </Touchable>
  );
}

export function AreaHazardChart({ dashboard: { openHazardsByArea } }: { dashboard: Dashboard }): ReactElement {
  const t = useTranslate();
  const maxCount = Math.max(...openHazardsByArea.map(({ majorCount, generalCount }) => majorCount + generalCount));
  return (
    <Card style={{ gap: spacing.xs }}>
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{t('dashboard.byArea')}</Text>
        <Row gap="xs">
          <LegendSwatch color="danger" />
          <Text variant="caption">{t('dashboard.figures.openMajorHazards')}</Text>
          <LegendSwatch color="brand" />
          <Text variant="caption">{t('dashboard.figures.openGeneralHazards')}</Text>
        </Row>
      </Row>
      <Column gap="none">
        {openHazardsByArea.map((counts) => (
          <AreaBar key={counts.areaId} {...counts} maxCount={maxCount} />
        ))}
      </Column>
      {openHazardsByArea.length === 0 && <Text color="textSecondary">{t('dashboard.noOpenHazards')}</Text>}
    </Card>
  );
}

export function RepeatedHazardSection({ dashboard: { repeatedHazards }, areaId }: DashboardSectionProps): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');
  return (
    <ListSection title={t('dashboard.repeatedHazards')} emptyText={t('dashboard.noRepeatedHazards')}>
      {repeatedHazards.map(({ equipmentId, hazardCount }) => (
        <ListRow
          key={equipmentId}
          title={equipmentTable.get(equipmentId)?.name ?? t('equipment.title')}
          trailing={<Badge tone="warning" label={t('dashboard.hazardCount', { count: hazardCount })} />}
          onPress={() => openFigureList({ figure: 'reportedHazards', areaId, equipmentId })}
        >
          <LocationLine equipmentId={equipmentId} />
        </ListRow>
      ))}
    </ListSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  areaRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: touchTarget.minimum },
  areaName: { width: '34%' },
  bar: { flex: 1, flexDirection: 'row', gap: 2, height: 16 },
  majorSegment: { minWidth: 4, borderRadius: 4, backgroundColor: colors.danger },
  generalSegment: { minWidth: 4, borderRadius: 4, backgroundColor: colors.brand },
  count: { minWidth: 28 },
}));
