import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Button } from '../button';
import { Screen, ScreenFooter, type ScreenProps } from '../screens/screen';
import { DiscardSheet } from './discard-sheet';
import { FormContent } from './form-content';
import type { FormController } from './use-schema-form';

interface FormScreenProps extends ScreenProps {
  controller: FormController;
  /** Defaults to "Save". A `footer` replaces the button. */
  submitLabel?: string;
}

/** A screen with a pinned submit button. It asks before unsaved changes are lost. */
export function FormScreen({
  controller,
  submitLabel,
  children,
  ...screenProps
}: PropsWithChildren<FormScreenProps>): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(controller.hasChanges, ({ data: { action } }) => {
    if (controller.isSaved()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardChanges(action: NavigationAction): void {
    controller.discardDraft();
    navigation.dispatch(action);
  }

  const footer = (
    <ScreenFooter>
      <Button
        fill
        label={submitLabel ?? t('common.save')}
        isBusy={controller.isSubmitting}
        onPress={controller.submit}
      />
    </ScreenFooter>
  );
  return (
    <Screen headerKind="close" footer={footer} scrollRef={setScrollView} {...screenProps}>
      <FormContent controller={controller} scrollView={scrollView}>
        {children}
      </FormContent>
      {blockedAction && (
        <DiscardSheet onConfirm={() => discardChanges(blockedAction)} onClose={() => setBlockedAction(null)} />
      )}
    </Screen>
  );
}
