import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShirtElement } from '../../graphics/image/imageElements';
import { createSigningTag } from '../../graphics/image/spans';
import { CaptainIcon } from '../CaptainIcon';
import { Flag } from '../Flag';
import { Shirt } from '../Shirt';
import { StatusIcon } from '../StatusIcon';
import type { DrawingContext } from './drawingContext';
import { SpanView } from './SpanView';

/** As fractions of the shirt's size. */
const RATIOS = { icon: 0.34, flag: 0.38, lowerMarkTop: 0.54, tagFontSize: 0.2, tagWidth: 0.8 };

interface ShirtViewProps {
  shirt: ShirtElement;
  context: DrawingContext;
}

/** A shirt with one mark in each corner: captain, signing, flag and status. */
export function ShirtView({ shirt: { rect, kit, entry }, context }: ShirtViewProps): ReactElement {
  const size = rect.height;
  const inset = (rect.width - size) / 4;
  const top = size * RATIOS.lowerMarkTop;
  return (
    <View style={styles.container}>
      <Shirt kit={kit} size={size} kitNumber={entry.kitNumber} isGoalkeeper={entry.isGoalkeeper} />
      {entry.isCaptain && (
        <View style={[styles.mark, { start: inset }]}>
          <CaptainIcon size={size * RATIOS.icon} />
        </View>
      )}
      {entry.signingLabel !== null && (
        <View style={[styles.mark, styles.signingMark]}>
          <SpanView
            span={createSigningTag(
              entry.signingLabel,
              size * RATIOS.tagFontSize,
              size * RATIOS.tagWidth,
            )}
            context={context}
          />
        </View>
      )}
      {entry.flagCode !== null && (
        <View style={[styles.mark, { start: inset / 2, top }]}>
          <Flag ignoresTheme nationCode={entry.flagCode} width={size * RATIOS.flag} />
        </View>
      )}
      {entry.status !== 'none' && (
        <View style={[styles.mark, { end: inset, top }]}>
          <StatusIcon status={entry.status} size={size * RATIOS.icon} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  mark: { position: 'absolute', top: 0 },
  signingMark: { end: 0 },
});
