import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, spacing } from '../../ui/theme';

export function WelcomeHeading({ title, text }: { title: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.heading}>
      <Column align="center" justify="center" style={styles.logo}>
        <Icon icon={ShieldCheck} size={40} color="heroAccent" />
      </Column>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text color="textSecondary">{text}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: 44, marginBottom: spacing.lg },
  logo: { width: 72, height: 72, marginBottom: spacing.lg, borderRadius: 22, backgroundColor: colors.hero },
}));
