import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useGeocoder } from './useGeocoder';

const IDLE_RESULT = {};

/** A single match goes straight to `onSelect`; several become `candidates`. */
export const usePlaceSearch = onSelect => {
  const { t } = useTranslation('location');
  const getErrorMessage = useErrorMessage();
  const { geocode } = useGeocoder();
  const [text, setText] = useState('');
  const [result, setResult] = useState(IDLE_RESULT);
  const latestTextRef = useRef('');

  const changeText = newText => {
    latestTextRef.current = newText;
    setText(newText);
    setResult(IDLE_RESULT);
  };

  const fetchResult = async query => {
    try {
      const matches = await geocode(query);
      return matches.length > 0
        ? { matches }
        : { errorMessage: t('search.noMatch', { query }) };
    } catch (error) {
      return { errorMessage: getErrorMessage(error) };
    }
  };

  const submit = async () => {
    const query = text.trim();
    if (!query) {
      setResult({ errorMessage: t('search.required') });
      return;
    }
    setResult({ isSearching: true });
    const newResult = await fetchResult(query);
    // A response for text that has since been edited is discarded.
    if (latestTextRef.current === text) {
      setResult(newResult);
      if (newResult.matches?.length === 1) {
        onSelect(newResult.matches[0]);
      }
    }
  };

  return {
    text,
    changeText,
    submit,
    isSearching: Boolean(result.isSearching),
    errorMessage: result.errorMessage,
    candidates: result.matches?.length > 1 ? result.matches : null,
  };
};
