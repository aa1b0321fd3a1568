import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../../design-system';
import type { FontRole } from '../../../design-system';
import {
  CANVAS_HEIGHT,
  CANVAS_MARGIN,
  CANVAS_WIDTH,
  SECTION_GAP,
} from '../../../graphics/image/imageMetrics';
import { STRIPE_OPACITY, type ImageTheme } from '../../../graphics/image/imageTheme';
import { FRAME, layoutFrame, type HeaderText } from '../../../graphics/image/layoutFrame';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Badge } from '../../../types/badge';
import { Graphic } from '../../Graphic';
import { GraphicText } from '../../Graphic/GraphicText';
import { TeamBadge } from '../../TeamBadge';
import type { FrameProps } from './imageProps';
import { Panel } from './Panel';

const TITLE_SHADOW_RATIO = 0.045;
const STRIPE_SLANT = 225;
const STRIPES_PATH = [470, 530, 590, 650, 710]
  .map((x) => `M${x} 0h30l${-STRIPE_SLANT} ${CANVAS_HEIGHT}h-30z`)
  .join('');

/** The frame is never mirrored, but lines of Arabic or Hebrew share their right edge. */
function getAlignment(text: string): ViewStyle {
  return /[\u0590-\u06ff]/.test(text) ? styles.rightToLeft : styles.leftToRight;
}

interface ImageFrameProps extends FrameProps {
  badge: Badge;
  theme: ImageTheme;
  tag: string;
  renderContent: (height: number) => ReactNode;
}

/** The background, header and wordmark that every image shares. */
export function ImageFrame({
  title,
  subtitle,
  tag,
  badge,
  theme,
  photoUri,
  onPhotoSettled,
  GradientBackground,
  renderContent,
}: ImageFrameProps): ReactElement {
  const { t } = useTranslation();
  const { mustKeepCase, toUpperCase } = useFormatters();
  const layout = layoutFrame({
    title: mustKeepCase(title) ? title : toUpperCase(title),
    subtitle,
    tag,
  });
  const alignment = getAlignment(title || subtitle);
  const shadowOffset = (layout.title?.fontSize ?? 0) * TITLE_SHADOW_RATIO;
  return (
    <Graphic
      width={CANVAS_WIDTH}
      height={CANVAS_HEIGHT}
      style={{ backgroundColor: theme.gradientColors[0] }}
    >
      <GradientBackground colors={theme.gradientColors} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={CANVAS_WIDTH} height={CANVAS_HEIGHT}>
          <Path d={STRIPES_PATH} fill={theme.stripeColor} opacity={STRIPE_OPACITY} />
        </Svg>
      </View>
      <View style={[styles.header, { height: layout.headerHeight }]}>
        <TeamBadge
          badge={badge}
          size={layout.badgeSize}
          photoUri={photoUri}
          onPhotoSettled={onPhotoSettled}
        />
        <View style={[styles.texts, alignment]}>
          {layout.title && (
            <View testID="image-title">
              <View
                style={[
                  styles.titleShadow,
                  { top: shadowOffset, start: shadowOffset, end: -shadowOffset },
                ]}
              >
                <TextLines text={layout.title} font="display" color={theme.titleShadowColor} />
              </View>
              <TextLines text={layout.title} font="display" color={theme.textColor} />
            </View>
          )}
          {layout.subtitle && (
            <TextLines text={layout.subtitle} font="textBold" color={theme.accentColor} />
          )}
        </View>
        <Panel color={theme.tagColor} contentStyle={styles.tag}>
          <GraphicText font="display" fontSize={FRAME.tagFontSize} color={theme.tagTextColor}>
            {tag}
          </GraphicText>
        </Panel>
      </View>
      <View style={[styles.content, { height: layout.contentHeight }]}>
        {renderContent(layout.contentHeight)}
      </View>
      <View style={styles.footer}>
        <GraphicText font="display" fontSize={12} color={theme.subtleTextColor}>
          {t('images.wordmark')}
        </GraphicText>
      </View>
    </Graphic>
  );
}

interface TextLinesProps {
  text: HeaderText;
  font: FontRole;
  color: string;
}

function TextLines({ text, font, color }: TextLinesProps): ReactElement {
  return (
    <View style={getAlignment(text.lines.join(''))}>
      {text.lines.map((line, index) => (
        <GraphicText
          key={index}
          font={font}
          fontSize={text.fontSize}
          lineHeight={text.lineHeight}
          color={color}
        >
          {line}
        </GraphicText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: FRAME.gap,
    marginTop: FRAME.top,
    marginBottom: SECTION_GAP,
    marginHorizontal: CANVAS_MARGIN,
  },
  texts: { flexShrink: 1, marginEnd: 'auto' },
  leftToRight: { alignItems: 'flex-start' },
  rightToLeft: { alignItems: 'flex-end' },
  titleShadow: { position: 'absolute' },
  // On a phone, a growing child makes its unstretched parent take all the available height.
  tag: {
    flexGrow: 0,
    paddingHorizontal: FRAME.tagPadding,
    paddingTop: SPACING.hairline,
    paddingBottom: SPACING.xxs + SPACING.hairline,
  },
  content: { marginHorizontal: CANVAS_MARGIN, gap: SECTION_GAP },
  footer: {
    height: FRAME.footerHeight,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: CANVAS_MARGIN,
    paddingTop: SPACING.xxs,
  },
});
