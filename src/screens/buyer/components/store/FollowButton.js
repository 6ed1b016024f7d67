import { IconButton } from '../../../../components';
import { useFollowToggle } from '../../hooks/useFollowToggle';

const FollowButton = ({ store }) => {
  const { isFollowing, icon, label, toggleFollow } = useFollowToggle(store);

  return (
    <IconButton
      variant="surface"
      icon={icon}
      color={isFollowing ? 'error' : 'text'}
      label={label}
      onPress={toggleFollow}
    />
  );
};

export default FollowButton;
