import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListCardSegment } from './card';
import { Text } from './text';
import { spacing, touchTarget, useTheme } from './theme';
import { useAction } from './use-action';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Adjacent items with the same title form one card below that heading. */
  getSectionTitle?(item: Item): string;
  header?: ReactElement;
  footer?: ReactNode;
  emptyState: ReactNode;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
}

/** A virtualized list that looks like a `ListCard`. It fills its parent and leaves room for a floating button. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  getSectionTitle,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const refresh = useAction(() => onRefresh?.());
  const refreshControl = onRefresh && (
    <RefreshControl refreshing={refresh.isRunning} onRefresh={() => void refresh.run()} tintColor={colors.brand} />
  );

  if (items.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, styles.empty]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {header}
        {emptyState}
      </ScrollView>
    );
  }

  function isInSection(index: number, sectionTitle: string | undefined): boolean {
    const item = items[index];
    return item !== undefined && getSectionTitle?.(item) === sectionTitle;
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isFirst = !isInSection(index - 1, sectionTitle);
    return (
      <View>
        {isFirst && sectionTitle !== undefined && (
          <Text role="heading" variant="heading" style={[styles.heading, index === 0 && styles.firstHeading]}>
            {sectionTitle}
          </Text>
        )}
        <ListCardSegment isFirst={isFirst} isLast={!isInSection(index + 1, sectionTitle)}>
          {renderRow(item)}
        </ListCardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would hide a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  empty: { flexGrow: 1, paddingBottom: touchTarget.primary },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  firstHeading: { paddingTop: spacing.xs },
  footer: { paddingTop: spacing.md, paddingBottom: touchTarget.primary + spacing.xxl },
});
