import { assessRisk, RISK_RATINGS, type RiskCell } from '@plant-safety/domain/risk-points/risk-level';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { joinFacts, Text } from '../../ui/text';
import { createThemedStyles, riskColors, touchTarget } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const DESCENDING_RATINGS = [...RISK_RATINGS].reverse();
const EMPTY_CELL_OPACITY = 0.24;

export function isSameCell(first: RiskCell, second: RiskCell): boolean {
  return first.likelihood === second.likelihood && first.severity === second.severity;
}

interface RiskMatrixProps {
  riskPoints: RiskCell[];
  selectedCell: RiskCell | null;
  /** Receives null when the selected cell is pressed again. */
  onSelect(cell: RiskCell | null): void;
}

function MatrixCell({ cell, riskPoints, selectedCell, onSelect }: RiskMatrixProps & { cell: RiskCell }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { level } = assessRisk(cell);
  const { fill, text } = riskColors[level];
  const count = riskPoints.filter((riskPoint) => isSameCell(riskPoint, cell)).length;
  const isSelected = selectedCell !== null && isSameCell(selectedCell, cell);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinFacts(
        t('riskPoints.formula', { ...cell }),
        t(`riskPoints.levels.${level}`),
        t('riskPoints.riskPointCount', { count }),
      )}
      style={styles.cell}
      onPress={() => onSelect(isSelected ? null : cell)}
    >
      <View style={[styles.cellFill, { backgroundColor: fill, opacity: count > 0 ? 1 : EMPTY_CELL_OPACITY }]} />
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      {count > 0 && (
        <Text variant="bodyStrong" style={{ color: text }}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

/** The number of risk points for each likelihood and severity. */
export function RiskMatrix(props: RiskMatrixProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Card>
      <Row justify="space-between" wrap style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('riskPoints.riskPointCount', { count: props.riskPoints.length })}
        </Text>
        <Text variant="caption">{t('riskPoints.matrixAxes')}</Text>
      </Row>
      <Column gap="none">
        {DESCENDING_RATINGS.map((likelihood) => (
          <Row key={likelihood} gap="none">
            <Text aria-hidden variant="caption" style={styles.rowLabel}>
              {likelihood}
            </Text>
            {RISK_RATINGS.map((severity) => (
              <MatrixCell key={severity} cell={{ likelihood, severity }} {...props} />
            ))}
          </Row>
        ))}
        <Row aria-hidden gap="none">
          <View style={styles.rowLabel} />
          {RISK_RATINGS.map((severity) => (
            <Text key={severity} variant="caption" align="center" fill>
              {severity}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { rowGap: 0 },
  rowLabel: { width: 16 },
  cell: { flex: 1, minHeight: touchTarget.minimum, alignItems: 'center', justifyContent: 'center' },
  cellFill: { position: 'absolute', top: 2, right: 2, bottom: 2, left: 2, borderRadius: 9 },
  selection: { borderWidth: 3, borderRadius: 11, borderColor: colors.text },
}));
