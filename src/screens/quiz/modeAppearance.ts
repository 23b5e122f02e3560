import {BoltIcon} from '@solar-icons/react-native/bold/bolt';
import {ChatRoundLineIcon} from '@solar-icons/react-native/bold/chat-round-line';
import {DumbbellSmallIcon} from '@solar-icons/react-native/bold/dumbbell-small';
import {FireIcon} from '@solar-icons/react-native/bold/fire';
import {Tuning2Icon} from '@solar-icons/react-native/bold/tuning-2';
import type {IconComponent} from '@/components/base/IconComponent';
import type {MatchMode} from '@/services/api/generated/api';
import type {ColorName} from '@/styles/tokens';

export const MODE_APPEARANCE: Record<
  MatchMode,
  {Icon: IconComponent; colorName: ColorName}
> = {
  daily: {Icon: FireIcon, colorName: 'flame'},
  competitive: {Icon: BoltIcon, colorName: 'amber'},
  practice: {Icon: DumbbellSmallIcon, colorName: 'green'},
  quote: {Icon: ChatRoundLineIcon, colorName: 'blue'},
  custom: {Icon: Tuning2Icon, colorName: 'violet'},
};
