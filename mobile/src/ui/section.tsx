import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { spacing, touchTarget, typography } from './theme';
import { Touchable } from './touchable';

export interface TextLinkProps {
  label: string;
  onPress(): void;
}

/** A link beside a heading or label. Negative margins give it a full touch target without adding height. */
export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable style={styles.link} onPress={() => onPress()}>
      <Text variant="label" color="brand">
        {label}
      </Text>
    </Touchable>
  );
}

interface SectionProps {
  title: string;
  /** Text at the end of the heading, such as "3 of 4". */
  detail?: string;
  link?: TextLinkProps;
}

export function Section({ title, detail, link, children }: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <Column style={styles.section}>
      <Row>
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="brand">
            {detail}
          </Text>
        ) : null}
        {link && <TextLink {...link} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  link: {
    minHeight: touchTarget.minimum,
    minWidth: touchTarget.minimum,
    marginVertical: (typography.label.lineHeight - touchTarget.minimum) / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
