const LocationPromptScreen = () => null;

export default LocationPromptScreen;
