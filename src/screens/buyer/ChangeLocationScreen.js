const ChangeLocationScreen = () => null;

export default ChangeLocationScreen;
