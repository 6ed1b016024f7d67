const MenuScreen = () => null;

export default MenuScreen;
