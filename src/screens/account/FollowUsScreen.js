const FollowUsScreen = () => null;

export default FollowUsScreen;
