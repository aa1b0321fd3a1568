import * as flagIcons from 'country-flag-icons/string/3x2';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getFlagCode } from '../../data/nations';
import { INK, LIGHT_COLORS } from '../../design-system';
import type { NationCode } from '../../types/player';
import { Graphic } from '../Graphic';

const FLAG_XML_BY_EXPORT_NAME: Readonly<Record<string, string>> = flagIcons;

export function findFlagXml(nationCode: NationCode): string | undefined {
  const flagCode = getFlagCode(nationCode);
  return flagCode === undefined ? undefined : FLAG_XML_BY_EXPORT_NAME[flagCode.replace('-', '_')];
}

interface FlagProps {
  nationCode: NationCode | null;
  width: number;
}

/** A 3:2 flag. A null or unknown nationCode draws a blank one. */
export const Flag = memo(function Flag({ nationCode, width }: FlagProps): ReactElement {
  const xml = nationCode === null ? undefined : findFlagXml(nationCode);
  const height = (width * 2) / 3;
  const borderWidth = Math.max(1, Math.round(width / 24));
  return (
    <Graphic
      width={width}
      height={height}
      testID={`flag-${nationCode}`}
      style={[styles.frame, { borderWidth, borderRadius: width / 10 }]}
    >
      {xml !== undefined && (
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
  frame: { overflow: 'hidden', borderColor: INK, backgroundColor: LIGHT_COLORS.panelMuted },
});
