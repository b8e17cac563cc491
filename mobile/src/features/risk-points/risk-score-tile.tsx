import type { RiskAssessment } from '@plant-safety/domain/risk-points/risk-level';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, riskColors, spacing } from '../../ui/theme';

/** The score on the colour of its level. */
export function RiskScoreTile({
  assessment,
  isLarge,
}: {
  assessment: RiskAssessment;
  isLarge?: boolean;
}): ReactElement {
  const { fill, text } = riskColors[assessment.level];
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: fill }]}>
      <Text variant={isLarge ? 'largeTitle' : 'bodyStrong'} style={{ color: text }}>
        {assessment.score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    minHeight: 40,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  largeTile: { minWidth: 56, minHeight: 56, borderRadius: radius.control },
});
