import { canFixHazard, canManageHazard, canVerifyHazard } from '@plant-safety/domain/hazards/hazard-permissions';
import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { needsAssignment } from '@plant-safety/domain/hazards/hazard-status';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import type { ButtonProps } from '../../ui/button';
import { ReasonSheet } from '../../ui/forms/reason-sheet';
import { playHaptic } from '../../ui/haptics';
import type { MenuItem } from '../../ui/screens/action-menu';
import { showSuccessToast } from '../../ui/toast';
import { HazardAssignmentSheet } from './hazard-assignment-sheet';
import { hazardCommands } from './hazard-commands';
import { HazardCompletionSheet } from './hazard-completion-sheet';

type SheetName = 'assign' | 'complete' | 'sendBack' | 'regrade' | 'reject';

interface HazardActions {
  /** The user's next step. Empty when it is someone else's. */
  buttons: ButtonProps[];
  menuItems: (MenuItem | false)[];
  sheet: ReactElement | null;
}

function getOtherGrade(hazard: Hazard): Hazard['grade'] {
  return hazard.grade === 'major' ? 'general' : 'major';
}

function HazardSheet({ name, hazard, onClose }: { name: SheetName; hazard: Hazard; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const path = `/hazards/${hazard.id}`;
  const grade = getOtherGrade(hazard);
  switch (name) {
    case 'assign':
      return <HazardAssignmentSheet hazard={hazard} onClose={onClose} />;
    case 'complete':
      return <HazardCompletionSheet hazard={hazard} onClose={onClose} />;
    case 'sendBack':
      return (
        <ReasonSheet
          title={t('hazards.verify.sendBack')}
          submitLabel={t('hazards.verify.sendBack')}
          suggestions={[t('hazards.verify.stillPresent'), t('hazards.verify.incomplete')]}
          onSubmit={({ note }) => runOnlineCommand({ path: `${path}/verify`, body: { accepted: false, note } })}
          onClose={onClose}
        />
      );
    case 'regrade':
      return (
        <ReasonSheet
          title={t(`hazards.regrade.${grade}`)}
          submitLabel={t('common.save')}
          onSubmit={({ note }) => runOnlineCommand({ path: `${path}/regrade`, body: { grade, note } })}
          onClose={onClose}
        />
      );
    case 'reject':
      return (
        <ReasonSheet
          title={t('hazards.reject.action')}
          submitLabel={t('hazards.reject.action')}
          isDestructive
          suggestions={[t('hazards.reject.notAHazard'), t('hazards.reject.duplicate')]}
          onSubmit={(body) => runOnlineCommand({ path: `${path}/reject`, body })}
          onClose={onClose}
        />
      );
  }
}

/** The actions that the hazard's state and the user's role allow. */
export function useHazardActions(hazard: Hazard): HazardActions {
  const t = useTranslate();
  const user = useCurrentUser();
  const { queueCommand, runOnlineCommand } = useSession();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const canManage = canManageHazard(user, hazard);

  async function acceptFix(): Promise<void> {
    await runOnlineCommand({ path: `/hazards/${hazard.id}/verify`, body: { accepted: true } });
    playHaptic('success');
    showSuccessToast(t('hazards.verify.done'));
  }

  function listButtons(): ButtonProps[] {
    if (canManage && needsAssignment(hazard)) {
      return [{ label: t('hazards.assign.action'), icon: UserPlus, onPress: () => setSheetName('assign') }];
    }
    if (canFixHazard(user, hazard)) {
      return hazard.state === 'assigned'
        ? [
            {
              label: t('hazards.fix.start'),
              icon: Play,
              onPress: () => queueCommand(hazardCommands.startFix, hazard.id, {}),
            },
          ]
        : [{ label: t('hazards.fix.finish'), icon: Check, onPress: () => setSheetName('complete') }];
    }
    if (!canVerifyHazard(user, hazard)) return [];
    return [
      { label: t('hazards.verify.sendBack'), variant: 'secondary', onPress: () => setSheetName('sendBack') },
      { label: t('hazards.verify.accept'), icon: Check, onPress: acceptFix },
    ];
  }

  return {
    buttons: listButtons(),
    menuItems: [
      canManage &&
        hazard.assigneeId !== null && {
          label: t('hazards.assign.reassign'),
          icon: UserPlus,
          onPress: () => setSheetName('assign'),
        },
      canManage && {
        label: t(`hazards.regrade.${getOtherGrade(hazard)}`),
        icon: ArrowUpDown,
        onPress: () => setSheetName('regrade'),
      },
      canManage && {
        label: t('hazards.reject.action'),
        icon: Ban,
        isDestructive: true,
        onPress: () => setSheetName('reject'),
      },
    ],
    sheet: sheetName && <HazardSheet name={sheetName} hazard={hazard} onClose={() => setSheetName(null)} />,
  };
}
