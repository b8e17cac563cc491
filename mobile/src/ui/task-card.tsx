import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, radius, spacing } from './theme';

interface TaskCardProps {
  title: string;
  overline: string;
  detail?: string | null;
  actionLabel: string;
  onPress(): void;
}

/** The most prominent card of a screen: one task and the button that opens it. */
export function TaskCard({
  title,
  overline,
  detail,
  actionLabel,
  onPress,
  children,
}: PropsWithChildren<TaskCardProps>): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.card}>
      <Row wrap justify="space-between" style={styles.overline}>
        <Text variant="secondary" color="onHeroSecondary">
          {overline}
        </Text>
        <Text variant="secondary" color="onHeroSecondary">
          {detail}
        </Text>
      </Row>
      <Text variant="title" color="onHero" numberOfLines={2}>
        {title}
      </Text>
      {children}
      <Button compact variant="onHero" label={actionLabel} onPress={onPress} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radius.card + 2, backgroundColor: colors.hero },
  overline: { rowGap: 0 },
}));
