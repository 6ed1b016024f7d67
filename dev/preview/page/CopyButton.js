import { useState } from 'react';

const CopyButton = ({ text }) => {
  const [isCopied, setIsCopied] = useState(false);

  const copyText = event => {
    // navigator.clipboard is missing over plain HTTP on a LAN address.
    getSelection().selectAllChildren(event.currentTarget);
    setIsCopied(document.execCommand('copy'));
    getSelection().removeAllRanges();
  };

  return (
    <button
      className={isCopied ? 'copy copied' : 'copy'}
      title="Copy"
      onClick={copyText}
      onPointerLeave={() => setIsCopied(false)}
    >
      {text}
    </button>
  );
};

export default CopyButton;
