import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useDialog } from '../../components';
import { selectIsSignedIn } from '../../redux/sessionSlice';

/** A revoked token ends the session without closing the screens' dialogs. */
export const useDialogCleanup = () => {
  const dialog = useDialog();
  const isSignedIn = useSelector(selectIsSignedIn);

  useEffect(() => {
    if (!isSignedIn) {
      dialog.discardAll();
    }
  }, [dialog, isSignedIn]);
};
