const EmailLinkRedeemScreen = () => null;

export default EmailLinkRedeemScreen;
