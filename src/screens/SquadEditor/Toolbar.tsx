import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  Pressable,
  SPACING,
  Text,
  useContentColumn,
  useTheme,
  type IconName,
} from '../../design-system';

const TOOLS = [
  { name: 'formation', icon: 'formation' },
  { name: 'pitchStyle', icon: 'pitchStyle' },
  { name: 'autoFill', icon: 'autoFill' },
  { name: 'foreignRule', icon: 'quota' },
  { name: 'badge', icon: 'badge' },
] as const satisfies readonly { name: string; icon: IconName }[];

export type ToolName = (typeof TOOLS)[number]['name'] | 'share';

/** On a narrower window, six enlarged labels do not fit in one row. */
const MIN_WIDTH_FOR_LARGE_TEXT = 375;

interface ToolbarProps {
  /** False while the screen shows another primary button. */
  isSharePrimary: boolean;
  onPress: (name: ToolName) => void;
}

export const Toolbar = memo(function Toolbar({
  isSharePrimary,
  onPress,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useContentColumn();
  const maxScale = width >= MIN_WIDTH_FOR_LARGE_TEXT ? COMPACT_MAX_TEXT_SCALE : 1;
  const shareColor = isSharePrimary ? 'onPrimary' : 'text';
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.panel, borderColor: colors.outline }]}>
      {TOOLS.map(({ name, icon }) => {
        const label = t(`editor.toolbar.${name}`);
        const canWrap = label.includes(' ');
        return (
          <Pressable
            key={name}
            label={label}
            onPress={() => onPress(name)}
            style={[styles.tool, canWrap && styles.wrappingTool]}
          >
            <Icon name={icon} />
            <Text variant="micro" align="center" maxScale={maxScale}>
              {label}
            </Text>
          </Pressable>
        );
      })}
      <Pressable
        label={t('editor.toolbar.share')}
        onPress={() => onPress('share')}
        style={styles.share}
      >
        <Card fill={isSharePrimary ? 'primary' : 'panel'} contentStyle={styles.shareContent}>
          <Icon name="share" size={ICON_SIZES.md} color={shareColor} />
          <Text variant="micro" color={shareColor} align="center" maxScale={maxScale}>
            {t('editor.toolbar.share')}
          </Text>
        </Card>
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: OUTLINE_WIDTH },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
  },
  wrappingTool: { flexShrink: 1 },
  share: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    marginStart: SPACING.xxs,
    marginEnd: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.tight,
  },
  shareContent: { alignItems: 'center', padding: SPACING.xxs, paddingTop: SPACING.xs },
});
