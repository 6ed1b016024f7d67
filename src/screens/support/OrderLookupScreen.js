const OrderLookupScreen = () => null;

export default OrderLookupScreen;
