import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { LineupPitch } from '../../components/LineupPitch';
import { Card } from '../../design-system';
import { formatList } from '../../engine/formatting/list';
import { getStarters } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';

/** Fills the remaining height of the screen. */
export function PreviewPitch({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const { getName, language } = useFormatters();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const names = getStarters(squad).map(({ player }) => getName(player));
  return (
    <Card style={styles.card} contentStyle={styles.content}>
      <View
        accessible
        role="img"
        aria-label={t('autoFill.preview.starters', { names: formatList(names, language) })}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        {layout && <LineupPitch squad={squad} width={layout.width} height={layout.height} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 300 },
  content: { flexGrow: 1 },
});
