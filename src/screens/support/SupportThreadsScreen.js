const SupportThreadsScreen = () => null;

export default SupportThreadsScreen;
