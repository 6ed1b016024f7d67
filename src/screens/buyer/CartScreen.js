const CartScreen = () => null;

export default CartScreen;
