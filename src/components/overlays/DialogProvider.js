import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Dialog from './Dialog';
import { DialogOpenContext } from './DialogOpenContext';

const DialogContext = createContext(null);

/**
 * `confirm(options)` resolves to the user's choice and `alert(options)` when
 * closed. `discardAll()` closes every dialog and leaves its promise pending.
 */
export const useDialog = () => useContext(DialogContext);

/** Hosts the app's one dialog. Concurrent requests are shown in order. */
const DialogProvider = ({ children }) => {
  const { t } = useTranslation('common');
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const dialog = useMemo(() => {
    const enqueueRequest = options =>
      new Promise(resolve =>
        setRequests(queue => [...queue, { options, resolve }]),
      );
    return {
      alert: ({ confirmTitle = t('actions.ok'), ...options }) =>
        enqueueRequest({ ...options, confirmTitle }),
      confirm: ({
        confirmTitle = t('actions.confirm'),
        cancelTitle = t('actions.cancel'),
        ...options
      }) => enqueueRequest({ ...options, confirmTitle, cancelTitle }),
      discardAll: () => setRequests([]),
    };
  }, [t]);

  const closeDialog = isConfirmed => {
    setRequests(queue => queue.filter(queued => queued !== request));
    request.resolve(isConfirmed);
  };

  return (
    <DialogContext value={dialog}>
      {/* A flattened View would move every native screen when aria-hidden changes. */}
      <View
        collapsable={false}
        aria-hidden={Boolean(request)}
        style={styles.content}
      >
        <DialogOpenContext value={Boolean(request)}>
          {children}
        </DialogOpenContext>
      </View>
      {request && <Dialog {...request.options} onClose={closeDialog} />}
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default DialogProvider;
