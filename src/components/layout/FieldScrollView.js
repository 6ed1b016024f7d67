import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../../theme';

/** A field passes its view to this function on focus, and null on blur. */
export const FocusedFieldContext = createContext(null);

/**
 * A ScrollView that keeps the focused field in view as the keyboard shrinks it.
 * The platforms reveal the caret at most, not the field's hint or error.
 */
const FieldScrollView = ({ ref, children, ...scrollViewProps }) => {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });
  const fieldRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current);

  const revealField = useCallback(() => {
    fieldRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (_x, top, _width, fieldHeight) => {
        const { offset, height } = viewportRef.current;
        // A field that is taller than the viewport shows its top.
        const y = Math.min(top, top + fieldHeight + spacing.md - height);
        if (y > offset) {
          scrollRef.current?.scrollTo({ y });
        }
      },
    );
  }, []);

  const setFocusedField = useCallback(
    field => {
      fieldRef.current = field;
      revealField();
    },
    [revealField],
  );

  const handleLayout = ({ nativeEvent }) => {
    viewportRef.current.height = nativeEvent.layout.height;
    revealField();
  };

  const handleScroll = ({ nativeEvent }) => {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollViewProps}
    >
      <FocusedFieldContext value={setFocusedField}>
        {children}
      </FocusedFieldContext>
    </ScrollView>
  );
};

export default FieldScrollView;
