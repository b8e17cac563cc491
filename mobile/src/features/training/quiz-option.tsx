import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getOptionLetter } from './training-text';

interface OptionMarkerProps {
  optionIndex: number;
  isSelected: boolean;
}

/** The option's letter, or a check mark when it is selected. */
export function OptionMarker({ optionIndex, isSelected }: OptionMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, isSelected && styles.selectedMarker]}>
      {isSelected ? (
        <Icon icon={Check} color="onBrand" />
      ) : (
        <Text variant="bodyStrong" color="textSecondary" allowFontScaling={false}>
          {getOptionLetter(optionIndex)}
        </Text>
      )}
    </View>
  );
}

export function QuizOption({
  text,
  onSelect,
  ...markerProps
}: OptionMarkerProps & { text: string; onSelect(): void }): ReactElement {
  const styles = useStyles();
  const { isSelected } = markerProps;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={() => onSelect()}
    >
      <OptionMarker {...markerProps} />
      <Text fill variant="bodyStrong" color={isSelected ? 'brand' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.brand,
    backgroundColor: colors.brandSurface,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedMarker: { backgroundColor: colors.brand },
}));
