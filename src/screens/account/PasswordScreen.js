const PasswordScreen = () => null;

export default PasswordScreen;
