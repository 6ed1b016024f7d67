const AllergenFilterScreen = () => null;

export default AllergenFilterScreen;
