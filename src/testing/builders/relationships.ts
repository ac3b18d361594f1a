import type { ProfileListItem } from '@/api/relationships';

export function buildProfileListItem(overrides: Partial<ProfileListItem> = {}): ProfileListItem {
  return { id: 'user-2', nickname: 'haru', level: 12, is_following: false, ...overrides };
}
