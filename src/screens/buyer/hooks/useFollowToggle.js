import { useTranslation } from 'react-i18next';
import { useGetFollowQuery } from '../../../api';
import { useSetFollow } from './useSetFollow';

/** Returns the state, icon, label and action of a follow control for `store`. */
export const useFollowToggle = store => {
  const { t } = useTranslation('browse');
  const { currentData: follow } = useGetFollowQuery(store.id);
  const setFollow = useSetFollow(store);
  const isFollowing = Boolean(follow?.isFollowing);

  return {
    isFollowing,
    icon: isFollowing ? 'heart' : 'heart-outline',
    label: isFollowing
      ? t('follow.unfollowStore', { store: store.name })
      : t('follow.followStore', { store: store.name }),
    toggleFollow: () => setFollow(!isFollowing),
  };
};
