const StoreListingsScreen = () => null;

export default StoreListingsScreen;
