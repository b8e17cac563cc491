import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, else to `text`. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  fill?: boolean;
}

export const MAX_FONT_SCALE = 1.6;

/** Converts a width at the default text size to the user's text size. */
export function scaleTextWidth(width: number): number {
  return width * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}

export function Text({ variant = 'body', color, align, fill, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** Joins the facts of a subtitle, omitting absent ones. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
