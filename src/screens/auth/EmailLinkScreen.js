const EmailLinkScreen = () => null;

export default EmailLinkScreen;
