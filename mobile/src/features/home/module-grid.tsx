import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { scaleTextWidth, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Module } from './module-groups';

/** Fits the longest word of a title at the default text size. */
const MIN_TILE_WIDTH = 92;

export function ModuleGrid({ modules }: { modules: Module[] }): ReactElement {
  const t = useTranslate();
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const tileWidth = gridWidth >= 3 * scaleTextWidth(MIN_TILE_WIDTH) ? '33.3%' : '49.9%';
  return (
    <Card style={styles.grid}>
      {modules.map(({ path, titleKey, icon }) => (
        <Touchable key={path} style={[styles.tile, { width: tileWidth }]} onPress={() => router.push(path)}>
          <IconTile icon={icon} tone="brand" size={44} />
          <Text variant="label" align="center" style={styles.title}>
            {t(titleKey)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: 0, paddingVertical: 6 },
  tile: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
  title: { maxWidth: '92%' },
});
