const StoreSettingsScreen = () => null;

export default StoreSettingsScreen;
