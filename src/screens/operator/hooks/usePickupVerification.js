import { useCallback, useRef, useState } from 'react';
import { useConfirmOrderMutation, useVerifyPickupMutation } from '../../../api';
import { useOwnStore } from '../../../hooks/useOwnStore';

/** A code counts as scanned again once it has been out of view this long. */
const RESCAN_DELAY_MS = 3000;

/** `orderId`, if set, is the only order whose code is accepted. */
export const usePickupVerification = ({ orderId, onCollected }) => {
  const { data: store } = useOwnStore();
  const [verifyPickup] = useVerifyPickupMutation();
  const [confirmOrder] = useConfirmOrderMutation();
  const [result, setResult] = useState(null);
  const [isVerifying, setIsVerifying] = useState(false);
  // Camera frames arrive faster than renders.
  const isVerifyingRef = useRef(false);
  const scanTimesRef = useRef(new Map());

  const sendCode = code => verifyPickup({ storeId: store.id, code, orderId });

  const runAttempt = async (attempt, sendRequest = sendCode) => {
    if (isVerifyingRef.current) {
      return;
    }
    isVerifyingRef.current = true;
    setIsVerifying(true);
    const { data: order, error } = await sendRequest(attempt.code);
    isVerifyingRef.current = false;
    setIsVerifying(false);
    setResult({ ...attempt, order, error });
    if (order) {
      onCollected();
    }
  };

  const verifyScannedCode = code => {
    const scanTimes = scanTimesRef.current;
    const isStillInView = Date.now() - scanTimes.get(code) < RESCAN_DELAY_MS;
    const isDisplayed = result?.order && result.code === code;
    if (isStillInView || isDisplayed) {
      scanTimes.set(code, Date.now());
    } else if (!isVerifyingRef.current) {
      scanTimes.set(code, Date.now());
      runAttempt({ code, source: 'camera' });
    }
  };

  const confirmAndVerify = () =>
    runAttempt({ code: result.code, source: result.source }, async code => {
      const { error } = await confirmOrder(result.error.details.orderId);
      // After a conflict, verification completes the order or reports its status.
      return error && error.status !== 409 ? { error } : sendCode(code);
    });

  return {
    collectedOrder: result?.order,
    error: result?.error,
    isTypedCodeWrong:
      result?.source === 'keyboard' && result.error?.code === 'wrongPickupCode',
    isVerifying,
    clearResult: useCallback(() => setResult(null), []),
    confirmAndVerify,
    verifyScannedCode,
    verifyTypedCode: code => runAttempt({ code, source: 'keyboard' }),
  };
};
