const SupportThreadScreen = () => null;

export default SupportThreadScreen;
