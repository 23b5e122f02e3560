import type {Account, Reward, User} from '@/services/api/generated/api';

export function createAccount(overrides: Partial<User> = {}): Account {
  const email = overrides.email ?? 'ana@example.com';
  return {
    imageBaseUrl: '/artwork',
    user: {
      id: `user-${email}`,
      email,
      displayName: 'sessao.dupla',
      locale: 'pt',
      theme: 'dark',
      notificationPrefs: {
        availability: false,
        release: false,
        streak: false,
        daily: false,
        trophy: false,
      },
      streamingServiceIds: [],
      limitAlertsToOwnServices: false,
      createdAt: '2026-06-01T12:00:00.000Z',
      ...overrides,
    },
  };
}

export function createReward(overrides: Partial<Reward> = {}): Reward {
  return {xpGained: 0, level: null, unlockedTrophies: [], ...overrides};
}
