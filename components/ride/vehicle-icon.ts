import type { IconName } from '@/components/ui/icon';
import type { VehicleType } from '@/domain/ride';

export const VEHICLE_ICON: Record<VehicleType, IconName> = {
  cng: 'cng',
  car: 'car-sport',
  taxi: 'car',
  rickshaw: 'bicycle',
};
