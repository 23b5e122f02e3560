import {useCallback} from 'react';
import {enqueueWrite} from '@/services/sync/enqueueWrite';
import type {PendingWrite, Write} from '@/services/sync/writes';
import {selectPendingWrites} from '@/store/selectors';
import {useAppDispatch, useAppSelector} from './useStore';

export function useEnqueueWrite(): (write: Write) => void {
  const dispatch = useAppDispatch();
  return useCallback(write => void dispatch(enqueueWrite(write)), [dispatch]);
}

export function usePendingWrites(): PendingWrite[] {
  return useAppSelector(selectPendingWrites);
}
