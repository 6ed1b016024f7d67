import { Text } from 'react-native';
import { LIMITED_FONT_SCALE, typography, useTheme } from '../theme';

const HEADING_VARIANTS = ['display', 'headline', 'title', 'sectionTitle'];

/** `variant` is a key of typography; `color` is a key of the palette. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? LIMITED_FONT_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
