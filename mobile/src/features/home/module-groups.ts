import { canReadDashboard } from '@plant-safety/domain/dashboard/dashboard-permissions';
import { canExportRecords } from '@plant-safety/domain/exports/export-permissions';
import { canImportRecords } from '@plant-safety/domain/imports/import-permissions';
import { canReadTrainingProgress } from '@plant-safety/domain/training/training-permissions';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import type { User } from '@plant-safety/domain/users/user-schema';
import type { MessageKey } from '@plant-safety/locales/translator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { IconComponent } from '../../ui/icon';
import { RECORD_ICONS } from '../../ui/records/record-icons';

export interface Module {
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
      { path: '/hazards', titleKey: 'hazards.title', icon: RECORD_ICONS.hazard },
      { path: '/permits', titleKey: 'permits.title', icon: RECORD_ICONS.permit },
      { path: '/risk-points', titleKey: 'riskPoints.title', icon: RECORD_ICONS.risk_point },
      { path: '/routes', titleKey: 'routes.title', icon: RECORD_ICONS.route },
    ],
  },
  {
    titleKey: 'home.modules.equipment',
    modules: [
      { path: '/equipment', titleKey: 'equipment.title', icon: RECORD_ICONS.equipment },
      { path: '/work-orders', titleKey: 'workOrders.title', icon: RECORD_ICONS.work_order },
      { path: '/maintenance-plans', titleKey: 'maintenancePlans.title', icon: RECORD_ICONS.maintenance_plan },
    ],
  },
  {
    titleKey: 'home.modules.process',
    modules: [
      { path: '/process-cards', titleKey: 'processCards.title', icon: RECORD_ICONS.process_card },
      { path: '/handovers', titleKey: 'handovers.title', icon: RECORD_ICONS.handover },
    ],
  },
  {
    titleKey: 'home.modules.training',
    modules: [
      { path: '/courses', titleKey: 'training.title', icon: RECORD_ICONS.course },
      {
        path: '/training-progress',
        titleKey: 'training.progress.title',
        icon: RECORD_ICONS.training_record,
        isAllowed: canReadTrainingProgress,
      },
      { path: '/certificates', titleKey: 'certificates.title', icon: RECORD_ICONS.certificate },
    ],
  },
  {
    titleKey: 'home.modules.management',
    modules: [
      { path: '/dashboard', titleKey: 'dashboard.title', icon: ChartLine, isAllowed: canReadDashboard },
      { path: '/imports', titleKey: 'imports.title', icon: FileUp, isAllowed: canImportRecords },
      { path: '/exports', titleKey: 'exports.title', icon: FileDown, isAllowed: canExportRecords },
      { path: '/labels', titleKey: 'exports.labels.title', icon: QrCode, isAllowed: canExportRecords },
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
