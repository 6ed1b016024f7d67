const SalesScreen = () => null;

export default SalesScreen;
