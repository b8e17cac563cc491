import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Cog from 'lucide-react-native/icons/cog';
import Factory from 'lucide-react-native/icons/factory';
import FileCheck from 'lucide-react-native/icons/file-check';
import Gauge from 'lucide-react-native/icons/gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../icon';

export const RECORD_ICONS: Record<RecordType, IconComponent> = {
  area: MapPin,
  certificate: IdCard,
  course: GraduationCap,
  equipment: Cog,
  handover: ArrowLeftRight,
  hazard: TriangleAlert,
  maintenance_plan: CalendarClock,
  notification: Bell,
  permit: FileCheck,
  plant: Factory,
  process_card: Gauge,
  risk_point: ShieldAlert,
  round: ListChecks,
  route: Route,
  training_record: BadgeCheck,
  user: Users,
  work_order: Wrench,
};
