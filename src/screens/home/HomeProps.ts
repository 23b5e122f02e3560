import type {StyleProp, ViewStyle} from 'react-native';
import type {Home} from '@/services/api/generated/api';

export interface HomeProps {
  home: Home;
}

export interface HomeCardProps extends HomeProps {
  style: StyleProp<ViewStyle>;
}
