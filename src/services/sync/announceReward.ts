import {i18n} from '@/i18n/i18n';
import type {Reward} from '@/services/api/generated/api';
import type {AppThunk} from '@/store/storeTypes';
import {showToast} from '@/store/toastsSlice';

export function announceReward({
  xpGained,
  level,
  unlockedTrophies,
}: Reward): AppThunk<void> {
  return dispatch => {
    const parts = [
      xpGained > 0 && i18n.t('xpGained', {xp: xpGained}),
      level !== null && i18n.t('levelReached', {level}),
      unlockedTrophies.length > 0 &&
        i18n.t('trophyUnlocked', {
          count: unlockedTrophies.length,
          names: unlockedTrophies.map(({name}) => name).join(', '),
        }),
    ].filter(Boolean);
    if (parts.length > 0) {
      dispatch(showToast({tone: 'reward', message: parts.join(' · ')}));
    }
  };
}
