import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { goBack } from '../navigation';
import { Text } from '../text';
import { spacing, touchTarget } from '../theme';

export interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title and no back button. */
  headerKind?: 'back' | 'close' | 'tab' | 'none';
  /** The line above a tab's title. */
  overline?: string;
}

export function ScreenHeader({
  title,
  headerKind = 'back',
  overline,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactElement | null {
  const t = useTranslate();
  if (headerKind === 'none') return null;
  if (headerKind === 'tab') {
    return (
      <Row style={styles.tabHeader}>
        <Column fill gap="none">
          {overline ? (
            <Text variant="secondary" numberOfLines={1}>
              {overline}
            </Text>
          ) : null}
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1} numberOfLines={1}>
            {title}
          </Text>
        </Column>
        {children}
      </Row>
    );
  }
  return (
    <Row gap="none" style={styles.stackHeader}>
      <Row style={styles.side}>
        <IconButton
          icon={headerKind === 'close' ? X : ChevronLeft}
          label={t(`common.${headerKind}`)}
          onPress={goBack}
        />
      </Row>
      <Text role="heading" variant="heading" align="center" numberOfLines={1}>
        {title}
      </Text>
      <Row
        gap="none"
        justify="flex-end"
        style={[styles.side, { minWidth: Math.max(1, Children.toArray(children).length) * touchTarget.minimum }]}
      >
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  stackHeader: { minHeight: touchTarget.primary, paddingHorizontal: spacing.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: touchTarget.minimum },
});
