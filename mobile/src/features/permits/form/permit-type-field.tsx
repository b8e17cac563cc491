import { PERMIT_TYPES, type PermitType } from '@plant-safety/domain/permits/permit-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { ListCard } from '../../../ui/card';
import { FieldFrame, type FieldBinding } from '../../../ui/forms/field-frame';
import { IconTile } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { scaleTextWidth, Text } from '../../../ui/text';
import { createThemedStyles, radius, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { PERMIT_TYPE_ICONS } from '../permit-badges';

// Two columns fit in 320 pt. Large text gets one.
const MIN_OPTION_WIDTH = 136;

/** A grid of the eight types, which collapses to the chosen one. */
export function PermitTypeField({
  value,
  error,
  isFixed,
  onChange,
}: FieldBinding<PermitType | null> & { isFixed: boolean }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const minWidth = scaleTextWidth(MIN_OPTION_WIDTH);
  const label = t('permits.form.type');
  if (value !== null) {
    return (
      <FieldFrame
        label={label}
        link={isFixed ? undefined : { label: t('permits.form.changeType'), onPress: () => onChange(null) }}
      >
        <ListCard>
          <ListRow
            title={t(`permits.types.${value}`)}
            leading={<IconTile icon={PERMIT_TYPE_ICONS[value]} tone="warning" />}
          />
        </ListCard>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame label={label} error={error}>
      <Row role="radiogroup" aria-label={label} align="stretch" wrap>
        {PERMIT_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={false}
            style={[styles.option, { minWidth }]}
            onPress={() => onChange(type)}
          >
            <IconTile icon={PERMIT_TYPE_ICONS[type]} tone="warning" size={36} />
            <Text variant="label">{t(`permits.types.${type}`)}</Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
