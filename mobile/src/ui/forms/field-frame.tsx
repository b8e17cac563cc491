import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { TextLink, type TextLinkProps } from '../section';
import { Text } from '../text';
import { spacing } from '../theme';

export interface FieldFrameProps {
  label: string;
  /** Short text beside the label, such as "Optional". */
  hint?: string;
  link?: TextLinkProps;
  error?: string;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export type FieldProps<Value> = FieldFrameProps & FieldBinding<Value>;

interface FormField<Value> {
  state: { value: Value; meta: { errors: unknown[] } };
  handleChange(value: NoInfer<Value>): void;
}

/** Adapts the render argument of `form.Field` to the props of a field component. */
export function bindField<Value>({ state, handleChange }: FormField<Value>): FieldBinding<Value> {
  return {
    value: state.value,
    onChange: handleChange,
    error: state.meta.errors.find((error) => typeof error === 'string'),
  };
}

/** The mounted errors of the enclosing form. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

export function FieldError({ error }: { error?: string | null }): ReactElement | null {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !errorViews) return undefined;
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [error, errorViews]);

  if (!error) return null;
  return (
    <View ref={viewRef} role="alert" style={{ flexDirection: 'row', gap: spacing.sm }}>
      <Icon icon={CircleAlert} size={19} color="danger" />
      <Text variant="secondary" color="danger">
        {error}
      </Text>
    </View>
  );
}

export function FieldFrame({ label, hint, link, error, children }: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <Column style={{ gap: 6, paddingTop: 2 }}>
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="secondary" align="right">
            {hint}
          </Text>
        ) : null}
        {link && <TextLink {...link} />}
      </Row>
      {children}
      <FieldError error={error} />
    </Column>
  );
}
