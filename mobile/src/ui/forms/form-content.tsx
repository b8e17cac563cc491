import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { spacing } from '../theme';
import { DraftNotice } from './draft-notice';
import { ErrorViewsContext } from './field-frame';
import type { FormController } from './use-schema-form';

interface FormContentProps {
  controller: FormController;
  /** The scroll view whose content starts with this component. */
  scrollView: ScrollView | null;
}

/** The height of a label and a multiline input, which precede their error. */
const ERROR_SCROLL_MARGIN = 140;

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** The fields of a form, below its draft notice. A failed submission scrolls to the topmost `FieldError`. */
export function FormContent({ controller, scrollView, children }: PropsWithChildren<FormContentProps>): ReactElement {
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollView?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN) }),
    );
  }, [controller.failureCount, errorViews, scrollView]);

  return (
    <ErrorViewsContext value={errorViews}>
      <View ref={contentRef} collapsable={false} style={{ gap: spacing.md }}>
        <DraftNotice controller={controller} />
        {children}
      </View>
    </ErrorViewsContext>
  );
}
