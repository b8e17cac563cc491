import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { Text } from './text';
import { createThemedStyles, radius, spacing, touchTarget } from './theme';
import { Touchable } from './touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected = false, onPress, onLayout }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={styles.target}
      onPress={() => onPress()}
      onLayout={onLayout}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? 'background' : 'text'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipBarProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single-choice row that scrolls to the edges of the screen. */
export function ChipBar<Value>({ options, value, onChange }: ChipBarProps<Value>): ReactElement {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);

  /** A link can open a screen with a selected chip beyond the right edge. */
  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hiddenWidth = layout.x + layout.width + spacing.xxxl - windowWidth;
    if (hiddenWidth > 0) scrollRef.current?.scrollTo({ x: hiddenWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={option.value === value ? revealChip : undefined}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: touchTarget.minimum, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
