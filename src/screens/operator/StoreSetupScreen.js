const StoreSetupScreen = () => null;

export default StoreSetupScreen;
