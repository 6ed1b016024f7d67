const StoreOrdersScreen = () => null;

export default StoreOrdersScreen;
