const StoreScreen = () => null;

export default StoreScreen;
