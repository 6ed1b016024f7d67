const OrdersScreen = () => null;

export default OrdersScreen;
