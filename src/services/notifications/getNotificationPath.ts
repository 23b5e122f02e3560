import type {NotificationType} from '@/services/api/generated/api';

export interface NotificationTarget {
  type: NotificationType;
  titleId?: string | null;
}

const PATHS_BY_TYPE: Record<NotificationType, string> = {
  availability: 'watchlist',
  release: 'watchlist',
  streak: 'play',
  daily: 'play',
  trophy: 'play/trophies',
};

/** Returns the deep link path that a press on the notification opens. */
export function getNotificationPath({
  type,
  titleId,
}: NotificationTarget): string {
  return titleId ? `title/${titleId}` : PATHS_BY_TYPE[type];
}
