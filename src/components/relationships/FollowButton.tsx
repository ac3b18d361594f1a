import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useFollow } from '@/hooks/relationships/useFollow';
import { playSelectionHaptic } from '@/services/haptics';

import { PillButton } from './PillButton';

interface FollowButtonProps {
  userId: string;
  isFollowing: boolean;
  /** `pill` is for a list row. */
  variant?: 'regular' | 'pill';
}

/** Renders nothing for the signed-in user's own profile. */
export function FollowButton({ userId, isFollowing, variant = 'regular' }: FollowButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentUserId = useCurrentUserId();
  const setIsFollowing = useFollow(userId);
  if (userId === currentUserId) return null;

  const buttonProps = {
    label: t(isFollowing ? 'relationships.following' : 'relationships.follow'),
    variant: isFollowing ? 'secondary' : 'primary',
    accessibilityHint: isFollowing ? t('relationships.unfollowHint') : undefined,
    disabled: !isOnline,
    onPress: () => {
      playSelectionHaptic();
      setIsFollowing(!isFollowing);
    },
  } as const;

  return variant === 'pill' ? (
    <PillButton {...buttonProps} />
  ) : (
    <Button size="small" icon={isFollowing ? 'checkmark' : 'person-add'} {...buttonProps} />
  );
}
