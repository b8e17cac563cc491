import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles, radius, spacing, toneColorNames, touchTarget, useTheme, type Tone } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame, type FieldProps } from './field-frame';

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  options: { value: Value; label: string; tone?: Tone }[];
  columnCount?: number;
}

/** A few large options that are all visible. */
export function ChoiceField<Value>({
  options,
  columnCount = 2,
  value,
  onChange,
  ...frameProps
}: ChoiceFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <FieldFrame {...frameProps}>
      <Row role="radiogroup" aria-label={frameProps.label} align="stretch" wrap>
        {options.map((option) => {
          const isSelected = option.value === value;
          const { foreground, background } = toneColorNames[option.tone ?? 'brand'];
          const selectedStyle = {
            borderColor: colors[foreground],
            backgroundColor: colors[background],
            boxShadow: `inset 0 0 0 1px ${colors[foreground]}`,
          };
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              style={[styles.option, { flexBasis: `${100 / (columnCount + 1)}%` }, isSelected && selectedStyle]}
              onPress={() => onChange(option.value)}
            >
              {isSelected && columnCount <= 2 && <Icon icon={Check} color={foreground} />}
              <Text variant="bodyStrong" align="center" color={isSelected ? foreground : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.primary,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
