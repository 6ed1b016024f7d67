import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, TextField } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { fonts } from '../../../../theme';

const CODE_LENGTH = 6;
const SEPARATORS = /[\s-]/g;

const CodeEntry = ({ verification }) => {
  const { t } = useTranslation('storeOrders');
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [hasLengthError, setHasLengthError] = useState(false);
  const { collectedOrder, isTypedCodeWrong } = verification;

  useEffect(() => {
    if (collectedOrder) {
      setText('');
      Keyboard.dismiss();
    }
  }, [collectedOrder]);

  const changeText = newText => {
    setText(newText);
    setHasLengthError(false);
    if (verification.error) {
      verification.clearResult();
    }
  };

  const submitCode = async () => {
    const code = text.replace(SEPARATORS, '').toUpperCase();
    setHasLengthError(code.length !== CODE_LENGTH);
    if (code.length === CODE_LENGTH) {
      await verification.verifyTypedCode(code);
    }
  };

  const getFieldError = () => {
    if (hasLengthError) {
      return t('verify.codeLength', { length: CODE_LENGTH });
    }
    return isTypedCodeWrong ? t('errors:api.wrongPickupCode') : undefined;
  };

  return (
    <TextField
      label={t('verify.codeLabel')}
      placeholder={t('verify.codePlaceholder')}
      value={text}
      error={getFieldError()}
      editable={isOnline}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      onChangeText={changeText}
      onSubmitEditing={submitCode}
      inputStyle={text ? styles.code : undefined}
      action={
        <Button
          title={t('verify.submit')}
          disabled={!isOnline}
          isLoading={verification.isVerifying}
          onPress={submitCode}
          style={styles.button}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  button: { minWidth: 104 },
  code: { fontFamily: fonts.extraBold, fontSize: 20, letterSpacing: 4 },
});

export default CodeEntry;
