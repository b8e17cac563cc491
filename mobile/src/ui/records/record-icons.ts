import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import Bell from 'lucide-react-native/icons/bell';
import Cog from 'lucide-react-native/icons/cog';
import Factory from 'lucide-react-native/icons/factory';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '../icon';

export const RECORD_ICONS: Record<RecordType, IconComponent> = {
  area: MapPin,
  equipment: Cog,
  hazard: TriangleAlert,
  notification: Bell,
  plant: Factory,
  user: Users,
};
