const FollowingScreen = () => null;

export default FollowingScreen;
