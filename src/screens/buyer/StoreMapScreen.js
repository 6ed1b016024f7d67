const StoreMapScreen = () => null;

export default StoreMapScreen;
