import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Button } from '../button';
import { Row } from '../layout';
import { Sheet } from '../sheets/sheet';
import { Text } from '../text';
import { FormContent } from './form-content';
import type { FormController } from './use-schema-form';

export interface FormSheetProps {
  title: string;
  controller: FormController;
  submitLabel: string;
  isDestructive?: boolean;
  onClose(): void;
}

/** A sheet with a submit button. It asks before unsaved changes are lost. */
export function FormSheet({
  title,
  controller,
  submitLabel,
  isDestructive,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const t = useTranslate();
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardChanges(): void {
    controller.discardDraft();
    onClose();
  }

  const footer = isConfirmingDiscard ? (
    <>
      <Text role="alert" variant="heading">
        {t('common.unsaved.title')}
      </Text>
      <Row>
        <Button
          fill
          variant="secondary"
          label={t('common.unsaved.keepEditing')}
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button fill variant="danger" label={t('common.discard')} onPress={discardChanges} />
      </Row>
    </>
  ) : (
    <Button
      variant={isDestructive ? 'danger' : 'primary'}
      label={submitLabel}
      isBusy={controller.isSubmitting}
      onPress={controller.submit}
    />
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      scrollRef={setScrollView}
      onClose={controller.hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FormContent controller={controller} scrollView={scrollView}>
        {children}
      </FormContent>
    </Sheet>
  );
}
