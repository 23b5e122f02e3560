import {BoltIcon} from '@solar-icons/react-native/bold/bolt';
import {BookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import {CalendarIcon} from '@solar-icons/react-native/bold/calendar';
import {ChatRoundLineIcon} from '@solar-icons/react-native/bold/chat-round-line';
import {ClapperboardIcon} from '@solar-icons/react-native/bold/clapperboard';
import {ClockCircleIcon} from '@solar-icons/react-native/bold/clock-circle';
import {CompassIcon} from '@solar-icons/react-native/bold/compass';
import {CrownIcon} from '@solar-icons/react-native/bold/crown';
import {CupStarIcon} from '@solar-icons/react-native/bold/cup-star';
import {EarthIcon} from '@solar-icons/react-native/bold/earth';
import {EyeIcon} from '@solar-icons/react-native/bold/eye';
import {FireIcon} from '@solar-icons/react-native/bold/fire';
import {GhostIcon} from '@solar-icons/react-native/bold/ghost';
import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {MaskHappyIcon} from '@solar-icons/react-native/bold/mask-happy';
import {MedalRibbonIcon} from '@solar-icons/react-native/bold/medal-ribbon';
import {MoonIcon} from '@solar-icons/react-native/bold/moon';
import {MusicNoteIcon} from '@solar-icons/react-native/bold/music-note';
import {PenIcon} from '@solar-icons/react-native/bold/pen';
import {RocketIcon} from '@solar-icons/react-native/bold/rocket';
import {StarIcon} from '@solar-icons/react-native/bold/star';
import {TargetIcon} from '@solar-icons/react-native/bold/target';
import {TicketIcon} from '@solar-icons/react-native/bold/ticket';
import {TvIcon} from '@solar-icons/react-native/bold/tv';
import {VideocameraIcon} from '@solar-icons/react-native/bold/videocamera';
import type {TrophyIcon} from '@/services/api/generated/api';
import type {IconComponent} from '../base/IconComponent';

/** `cup` stands for a tier or for trophies in general. */
export type BadgeIcon = TrophyIcon | 'cup';

export const BADGE_ICONS: Record<BadgeIcon, IconComponent> = {
  bolt: BoltIcon,
  bookmark: BookmarkIcon,
  calendar: CalendarIcon,
  camera: VideocameraIcon,
  clapperboard: ClapperboardIcon,
  clock: ClockCircleIcon,
  compass: CompassIcon,
  crown: CrownIcon,
  cup: CupStarIcon,
  eye: EyeIcon,
  flame: FireIcon,
  ghost: GhostIcon,
  globe: EarthIcon,
  heart: HeartIcon,
  masks: MaskHappyIcon,
  medal: MedalRibbonIcon,
  moon: MoonIcon,
  music: MusicNoteIcon,
  pen: PenIcon,
  quote: ChatRoundLineIcon,
  rocket: RocketIcon,
  star: StarIcon,
  target: TargetIcon,
  ticket: TicketIcon,
  tv: TvIcon,
};
