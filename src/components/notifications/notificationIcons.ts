import {CalendarIcon} from '@solar-icons/react-native/bold/calendar';
import {CupStarIcon} from '@solar-icons/react-native/bold/cup-star';
import {FireIcon} from '@solar-icons/react-native/bold/fire';
import {GamepadIcon} from '@solar-icons/react-native/bold/gamepad';
import {TvIcon} from '@solar-icons/react-native/bold/tv';
import type {NotificationType} from '@/services/api/generated/api';
import type {IconAppearance} from '../base/IconTile';

export const NOTIFICATION_ICONS: Record<NotificationType, IconAppearance> = {
  availability: {icon: TvIcon, iconColor: 'green'},
  release: {icon: CalendarIcon, iconColor: 'pink'},
  streak: {icon: FireIcon, iconColor: 'flame'},
  daily: {icon: GamepadIcon, iconColor: 'violet'},
  trophy: {icon: CupStarIcon, iconColor: 'amber'},
};
