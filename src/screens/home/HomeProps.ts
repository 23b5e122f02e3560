import type {Home} from '@/services/api/generated/api';

export interface HomeProps {
  home: Home;
}
