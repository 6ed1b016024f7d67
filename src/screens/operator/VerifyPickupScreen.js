const VerifyPickupScreen = () => null;

export default VerifyPickupScreen;
