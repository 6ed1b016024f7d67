const OrderDetailScreen = () => null;

export default OrderDetailScreen;
