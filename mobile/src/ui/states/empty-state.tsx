import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, type IconComponent } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { spacing, type Tone } from '../theme';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  text?: string;
}

/** A centred message. `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  tone = 'brand',
  title,
  text,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={84} />
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {text ? (
          <Text color="textSecondary" align="center">
            {text}
          </Text>
        ) : null}
      </Column>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xxl },
  actions: { alignSelf: 'stretch' },
});
