const SupportOrderScreen = () => null;

export default SupportOrderScreen;
