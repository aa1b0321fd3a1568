import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageElement } from '../../graphics/image/imageElements';
import { getInnerSize } from '../../graphics/image/imageMetrics';
import { Pitch } from '../Pitch';
import { EmptyShirt } from '../Shirt';
import { TeamBadge } from '../TeamBadge';
import type { DrawingContext } from './drawingContext';
import { LineView } from './LineView';
import { Panel } from './Panel';
import { ShirtView } from './ShirtView';

interface ElementListProps {
  elements: readonly ImageElement[];
  context: DrawingContext;
}

function renderElement(element: ImageElement, context: DrawingContext): ReactElement {
  const { palette, photoUri, onPhotoSettled } = context;
  const { rect } = element;
  switch (element.type) {
    case 'line':
      return <LineView line={element} context={context} />;
    case 'shirt':
      return <ShirtView shirt={element} context={context} />;
    case 'emptyShirt':
      return (
        <EmptyShirt
          size={rect.height}
          color={element.color ?? palette.ink}
          label={element.label}
          minFontSize={0}
        />
      );
    case 'fill':
      return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palette[element.color] }]} />
      );
    case 'badge':
      return (
        <TeamBadge
          minFontSize={0}
          badge={element.badge}
          size={rect.height}
          photoUri={photoUri}
          onPhotoSettled={onPhotoSettled}
        />
      );
    case 'panel':
      return (
        <Panel color={palette[element.fill]}>
          <ElementList elements={element.children} context={context} />
        </Panel>
      );
    case 'pitch':
      return (
        <Panel color={palette.ink}>
          <Pitch pitchStyleId={element.pitchStyleId} kit={element.kit} {...getInnerSize(rect)} />
          <ElementList elements={element.children} context={context} />
        </Panel>
      );
  }
}

/** Draws each element at its position in the parent view. */
export function ElementList({ elements, context }: ElementListProps): ReactElement[] {
  return elements.map((element, index) => {
    const { x, y, width, height } = element.rect;
    return (
      <View key={index} style={[styles.element, { start: x, top: y, width, height }]}>
        {renderElement(element, context)}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  element: { position: 'absolute' },
});
