import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { joinFacts, Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

interface NextTaskCardProps {
  title: string;
  deadlineText?: string | null;
  detail?: string | null;
  actionLabel: string;
  onPress(): void;
}

export function NextTaskCard({
  title,
  deadlineText,
  detail,
  actionLabel,
  onPress,
  children,
}: PropsWithChildren<NextTaskCardProps>): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Column style={styles.card}>
      <Row wrap justify="space-between" style={styles.overline}>
        <Text variant="secondary" color="onHeroSecondary">
          {joinFacts(t('home.nextUp'), deadlineText)}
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
