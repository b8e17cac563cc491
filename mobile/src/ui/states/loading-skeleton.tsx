import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Card } from '../card';
import { Column, Row } from '../layout';
import { createThemedStyles, radius, spacing } from '../theme';

export function LoadingSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md">
            <View style={styles.tile} />
            <Column fill gap="sm">
              <View style={[styles.line, { width: '75%' }]} />
              <View style={[styles.line, { width: '45%' }]} />
            </Column>
          </Row>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xxl },
  tile: { width: 44, height: 44, borderRadius: radius.tile, backgroundColor: colors.surfaceMuted },
  line: { height: 14, borderRadius: radius.badge, backgroundColor: colors.surfaceMuted },
}));
