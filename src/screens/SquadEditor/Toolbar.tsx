import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  Pressable,
  SPACING,
  Text,
  useTheme,
  type IconName,
} from '../../design-system';
import { fitToolbarLabels } from './fitToolbarLabels';

const TOOLS = [
  { name: 'formation', icon: 'formation' },
  { name: 'pitchStyle', icon: 'pitchStyle' },
  { name: 'autoFill', icon: 'autoFill' },
  { name: 'foreignRule', icon: 'quota' },
  { name: 'badge', icon: 'badge' },
  { name: 'share', icon: 'share' },
] as const satisfies readonly { name: string; icon: IconName }[];

export type ToolName = (typeof TOOLS)[number]['name'];

const FONT_SIZE = 11;
const LINE_HEIGHT_RATIO = 1.3;

export const Toolbar = memo(function Toolbar({
  onPress,
}: {
  onPress: (name: ToolName) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const { fontSize, items } = fitToolbarLabels(
    TOOLS.map(({ name }) => t(`editor.toolbar.${name}`)),
    useWindowDimensions().width - 2 * SPACING.xs,
    FONT_SIZE * Math.min(textScale, COMPACT_MAX_TEXT_SCALE),
  );
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.panel, borderColor: colors.outline }]}>
      {TOOLS.map(({ name, icon }, index) => {
        const color = name === 'share' ? 'primary' : 'text';
        return (
          <Pressable
            key={name}
            label={t(`editor.toolbar.${name}`)}
            onPress={() => onPress(name)}
            style={[styles.tool, { flexBasis: items[index]?.width }]}
          >
            <Icon name={icon} color={color} />
            <Text
              variant="micro"
              color={color}
              align="center"
              style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }}
            >
              {items[index]?.lines.join('\n')}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: OUTLINE_WIDTH },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
});
