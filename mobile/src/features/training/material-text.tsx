import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

// The space is required, so that "-10 °C" and "#2 tank" stay text.
const HEADING_PREFIX = '# ';
const BULLET_PREFIX = '- ';

function MaterialLine({ line, isFirst }: { line: string; isFirst: boolean }): ReactElement {
  if (line.startsWith(HEADING_PREFIX)) {
    return (
      <Text role="heading" variant="heading" style={!isFirst && styles.heading}>
        {line.slice(HEADING_PREFIX.length)}
      </Text>
    );
  }
  if (!line.startsWith(BULLET_PREFIX)) return <Text style={styles.paragraph}>{line}</Text>;
  return (
    <Row align="flex-start">
      <Text aria-hidden variant="bodyStrong" color="brand" style={styles.paragraph}>
        •
      </Text>
      <Text fill style={styles.paragraph}>
        {line.slice(BULLET_PREFIX.length)}
      </Text>
    </Row>
  );
}

export function MaterialText({ text }: { text: string }): ReactElement {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  return (
    <Card style={styles.card}>
      {lines.map((line, index) => (
        <MaterialLine key={index} line={line} isFirst={index === 0} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { marginTop: spacing.md },
  paragraph: { lineHeight: 24 },
});
