import {showToast, type Toast} from '@/store/toastsSlice';
import {useAppDispatch} from '../store/useStore';

export function useShowToast(): (toast: Omit<Toast, 'id'>) => void {
  const dispatch = useAppDispatch();
  return toast => dispatch(showToast(toast));
}
