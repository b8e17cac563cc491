import { isRetestDue, requiresGasTest } from '@plant-safety/domain/permits/gas-test-status';
import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import {
  canCancelPermit,
  canClosePermit,
  canDecidePermit,
  canEditPermit,
  canPreparePermit,
  canReleasePermit,
} from '@plant-safety/domain/permits/permit-permissions';
import { isPermitOpen } from '@plant-safety/domain/permits/permit-status';
import { isGasBlocker } from '@plant-safety/domain/permits/start-blockers';
import type { MessageKey } from '@plant-safety/locales/translator';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import Hand from 'lucide-react-native/icons/hand';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useCurrentUser, usePlant } from '../../../session/use-records';
import type { ButtonProps } from '../../../ui/button';
import type { IconComponent } from '../../../ui/icon';
import type { MenuItem } from '../../../ui/screens/action-menu';
import { showSuccessToast } from '../../../ui/toast';
import { usePermitCommand } from '../use-permits';
import { PermitSheet, type PermitSheetName } from './permit-sheets';
import type { PermitView } from './use-permit-view';

interface PermitActions {
  /** The user's next steps. Empty when they are someone else's. */
  buttons: ButtonProps[];
  menuItems: (MenuItem | false)[];
  sheet: ReactElement | null;
  openSheet(name: PermitSheetName): void;
}

/** The narrow button beside the primary one. */
function toSecondaryButton({ label, onPress }: ButtonProps): ButtonProps {
  return { label, onPress, variant: 'secondary' };
}

/** The actions that the permit's state and the user's part in it allow. */
export function usePermitActions(view: PermitView): PermitActions {
  const t = useTranslate();
  const user = useCurrentUser();
  const { plantManagerId } = usePlant();
  const { permit, state, now, blockers } = view;
  const sendCommand = usePermitCommand(permit);
  const [sheetName, setSheetName] = useState<PermitSheetName | null>(null);

  function createSheetAction(name: PermitSheetName, labelKey: MessageKey, icon: IconComponent): MenuItem {
    return { label: t(labelKey), icon, onPress: () => setSheetName(name) };
  }

  async function submitDraft(): Promise<void> {
    await sendCommand('submit', { includeLinked: true });
    showSuccessToast(t('permits.actions.submitted'));
  }

  const submitAction = { label: t('permits.actions.submit'), icon: Send, onPress: submitDraft };
  const editAction = {
    label: t('permits.form.editTitle'),
    icon: Pencil,
    onPress: () => router.push(`/permits/${permit.id}/edit`),
  };
  const gasTestAction = createSheetAction('gasTest', 'permits.gasTest.record', Wind);
  const suspendAction = createSheetAction('suspend', 'permits.actions.suspend', Hand);
  const startAction = createSheetAction(
    'start',
    state === 'suspended' ? 'permits.actions.resume' : 'permits.actions.start',
    Play,
  );
  const closeAction = createSheetAction(
    'close',
    state === 'expired' ? 'permits.actions.closeOut' : 'permits.actions.close',
    ClipboardCheck,
  );
  const canClose = canClosePermit(user, permit, now);

  function listRequesterButtons(): ButtonProps[] {
    if (state === 'draft') {
      const needsEdit = blockers.some(({ code }) => code === 'attendant_required' || code === 'window_ended');
      return [toSecondaryButton(startAction), needsEdit ? editAction : submitAction];
    }
    if (blockers.some(isGasBlocker)) return [toSecondaryButton(startAction), gasTestAction];
    return [blockers.length > 0 ? toSecondaryButton(startAction) : startAction];
  }

  function listActiveButtons(): ButtonProps[] {
    const suspendButton: ButtonProps = { ...suspendAction, variant: 'dangerTinted' };
    // The short label keeps both buttons on one line at 320 pt.
    const gasTestButton = { ...gasTestAction, label: t('permits.gasTest.retest') };
    if (listGroupPermits(view).some((groupPermit) => isRetestDue(groupPermit, now))) {
      return [suspendButton, gasTestButton];
    }
    if (requiresGasTest(permit.type) && user.id !== permit.requesterId) {
      return [suspendButton, toSecondaryButton(gasTestButton)];
    }
    return canClose ? [suspendButton, toSecondaryButton(closeAction)] : [suspendButton];
  }

  function listButtons(): ButtonProps[] {
    if (canDecidePermit(user, permit, plantManagerId, now)) {
      return [
        toSecondaryButton(createSheetAction('reject', 'permits.actions.reject', Ban)),
        createSheetAction('approve', 'permits.actions.approve', Check),
      ];
    }
    if (canReleasePermit(user, permit, plantManagerId, now)) {
      return [createSheetAction('release', 'permits.actions.release', LockOpen)];
    }
    if (canPreparePermit(user, permit, now)) return listRequesterButtons();
    if (state === 'active') return listActiveButtons();
    if (state === 'expired') return canClose ? [closeAction] : [];
    const needsGasTest = isPermitOpen(permit, now) && blockers.some(isGasBlocker);
    return needsGasTest && user.id === permit.attendantId ? [gasTestAction] : [];
  }

  return {
    buttons: listButtons(),
    menuItems: [
      canEditPermit(user, permit) && editAction,
      isPermitOpen(permit, now) && gasTestAction,
      state === 'suspended' && !permit.needsRelease && user.id !== permit.requesterId && suspendAction,
      canClose && closeAction,
      { label: t('permits.actions.copy'), icon: Copy, onPress: () => router.push(`/permits/${permit.id}/copy`) },
      canCancelPermit(user, permit, now) && {
        ...createSheetAction('cancel', 'permits.actions.cancel', Ban),
        isDestructive: true,
      },
    ],
    sheet: sheetName && (
      <PermitSheet name={sheetName} view={view} onOpenSheet={setSheetName} onClose={() => setSheetName(null)} />
    ),
    openSheet: setSheetName,
  };
}
