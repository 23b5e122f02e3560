import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {GUEST_OWNER_ID, type PendingWrite} from '@/services/sync/writes';
import {setAccount} from './sessionSlice';

/** Every account's unsent writes, oldest first. `selectPendingWrites` returns the current account's. */
export const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState: (): PendingWrite[] => [],
  reducers: {
    appendWrite: (writes, {payload: newWrite}: PayloadAction<PendingWrite>) => {
      // Only the last opened title matters, so browsing offline does not grow the queue.
      const isSuperseded = (write: PendingWrite): boolean =>
        newWrite.type === 'resume' &&
        write.type === 'resume' &&
        write.ownerId === newWrite.ownerId;
      return [...writes.filter(write => !isSuperseded(write)), newWrite];
    },
    removeWrite: (writes, {payload: writeId}: PayloadAction<string>) =>
      writes.filter(write => write.id !== writeId),
    removeWritesOfOwner: (writes, {payload: ownerId}: PayloadAction<string>) =>
      writes.filter(write => write.ownerId !== ownerId),
  },
  extraReducers: builder => {
    // A guest's practice matches pass to the first account that signs in.
    builder.addCase(setAccount, (writes, {payload: account}) => {
      for (const write of writes.filter(
        ({ownerId}) => ownerId === GUEST_OWNER_ID,
      )) {
        write.ownerId = account.user.id;
      }
    });
  },
});

export const {appendWrite, removeWrite, removeWritesOfOwner} =
  pendingWritesSlice.actions;
