import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { isNationCode } from '../../data/nations';
import { Icon, INK, LIGHT_COLORS, useTheme } from '../../design-system';
import type { NationCode } from '../../types/player';
import { Graphic } from '../Graphic';
import flagXmlTable from './flags.generated.json';

/** From `npm run generate:nations`. Importing country-flag-icons would load a module for each flag. */
const FLAG_XML_BY_NATION: Readonly<Record<NationCode, string>> = flagXmlTable;

export function findFlagXml(nationCode: NationCode): string | undefined {
  return isNationCode(nationCode) ? FLAG_XML_BY_NATION[nationCode] : undefined;
}

interface FlagProps {
  nationCode: NationCode | null;
  width: number;
  /** For badges and images, which are the same in both themes. */
  ignoresTheme?: boolean;
}

/** A 3:2 flag. A null or unknown nationCode draws a question mark. */
export const Flag = memo(function Flag({
  nationCode,
  width,
  ignoresTheme,
}: FlagProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = ignoresTheme ? INK : colors.outline;
  const xml = nationCode === null ? undefined : findFlagXml(nationCode);
  const height = (width * 2) / 3;
  const borderWidth = Math.max(1, Math.round(width / 24));
  return (
    <Graphic
      width={width}
      height={height}
      testID={`flag-${nationCode}`}
      style={[styles.frame, { borderColor, borderWidth, borderRadius: width / 10 }]}
    >
      {xml === undefined ? (
        <Icon name="question" size={height * 0.7} tint={LIGHT_COLORS.textSubtle} />
      ) : (
        <SvgXml
          xml={xml}
          width={width - 2 * borderWidth}
          height={height - 2 * borderWidth}
          preserveAspectRatio="none"
        />
      )}
    </Graphic>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: LIGHT_COLORS.panelMuted,
  },
});
