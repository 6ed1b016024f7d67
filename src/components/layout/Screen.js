import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import Footer from './Footer';
import Header from './Header';
import OfflineBanner from './OfflineBanner';
import ScrollBody from './ScrollBody';
import { HasFooterContext, useBottomInset } from './useBottomInset';

/**
 * `header` replaces the default header, and null removes it. A screen with
 * its own list sets isScrollable to false and gets an unpadded body.
 */
const Screen = ({
  header,
  headerContent,
  footer,
  isScrollable = true,
  offlineMessage,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
  ...headerProps
}) => {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const hasFooter = Boolean(footer);

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both
    // platforms pad. The keyboard covers the bottom inset, hence the offset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header === undefined ? (
        <Header {...headerProps}>{headerContent}</Header>
      ) : (
        header
      )}
      {header !== null && (
        <OfflineBanner message={offlineMessage} style={styles.topBanner} />
      )}
      <HasFooterContext value={hasFooter}>
        {isScrollable ? (
          <ScrollBody
            ref={scrollRef}
            onRefresh={onRefresh}
            contentStyle={contentStyle}
          >
            {children}
          </ScrollBody>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
      </HasFooterContext>
      {header === null && (
        <OfflineBanner
          message={offlineMessage}
          style={[
            styles.bottomBanner,
            !hasFooter && { marginBottom: bottomInset + spacing.sm },
          ]}
        />
      )}
      {hasFooter && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBanner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  bottomBanner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

export default Screen;
