const LanguageScreen = () => null;

export default LanguageScreen;
