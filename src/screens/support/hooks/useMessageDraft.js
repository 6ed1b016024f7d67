import { useState } from 'react';

import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';

export const MAX_MESSAGE_LENGTH = 4000;

/** @param sendBody Resolves to a mutation's `{data}` or `{error}`. */
export const useMessageDraft = sendBody => {
  const [draft, setDraft] = useState('');
  const [error, setError] = useState();
  const body = draft.trim();
  useLeaveConfirmation(body !== '');

  const sendDraft = async () => {
    setError(undefined);
    const result = await sendBody(body);
    if (result.error) {
      setError(result.error);
      return;
    }
    // Text typed while the request was pending remains in the draft.
    setDraft(latestDraft =>
      latestDraft.startsWith(draft)
        ? latestDraft.slice(draft.length).trimStart()
        : latestDraft,
    );
  };

  // The server counts code points, not UTF-16 units.
  const characterCount = [...body].length;

  return { draft, setDraft, characterCount, error, sendDraft };
};
