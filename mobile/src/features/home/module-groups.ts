import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import type { User } from '@plant-safety/domain/users/user-schema';
import type { MessageKey } from '@plant-safety/locales/translator';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { IconComponent } from '../../ui/icon';
import { RECORD_ICONS } from '../../ui/records/record-icons';

interface Module {
  path: string;
  titleKey: MessageKey;
  icon: IconComponent;
  isAllowed?(user: User): boolean;
}

export const MODULE_GROUPS: { titleKey: MessageKey; modules: Module[] }[] = [
  {
    titleKey: 'home.modules.safety',
    modules: [
      { path: '/rounds', titleKey: 'rounds.title', icon: RECORD_ICONS.round },
      { path: '/routes', titleKey: 'routes.title', icon: RECORD_ICONS.route },
      { path: '/hazards', titleKey: 'hazards.title', icon: RECORD_ICONS.hazard },
    ],
  },
  {
    titleKey: 'home.modules.equipment',
    modules: [{ path: '/equipment', titleKey: 'equipment.title', icon: RECORD_ICONS.equipment }],
  },
  {
    titleKey: 'home.modules.management',
    modules: [
      { path: '/users', titleKey: 'users.title', icon: RECORD_ICONS.user, isAllowed: canAdministerPlant },
      { path: '/invite', titleKey: 'plants.invite.title', icon: UserPlus, isAllowed: canAdministerPlant },
      { path: '/areas', titleKey: 'areas.title', icon: RECORD_ICONS.area, isAllowed: canAdministerPlant },
      {
        path: '/plant-settings',
        titleKey: 'plants.settings.title',
        icon: RECORD_ICONS.plant,
        isAllowed: canAdministerPlant,
      },
    ],
  },
];
