const StoreOrderDetailScreen = () => null;

export default StoreOrderDetailScreen;
