import type {NotificationType} from '@/services/api/generated/api';

export const NOTIFICATION_TYPES: NotificationType[] = [
  'availability',
  'release',
  'streak',
  'daily',
  'trophy',
];
