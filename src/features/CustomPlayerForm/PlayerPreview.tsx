import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { PositionTag } from '../../components/PositionTag';
import { Shirt } from '../../components/Shirt';
import { Card, FLAG_WIDTHS, SPACING, Text } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { parseKitNumber } from '../../engine/player/kitNumber';
import { getDefaultShortName } from '../../engine/player/shortName';
import type { Kit } from '../../types/badge';
import { useToday } from '../../store/useToday';
import type { PlayerFormValues } from './formValues';

interface PlayerPreviewProps {
  control: Control<PlayerFormValues>;
  kit: Kit;
}

/** Mirrors the form's values, so it is hidden from screen readers. */
export function PlayerPreview({ control, kit }: PlayerPreviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [name, shortName, kitNumber, position, nationalityCode, birthDate] = useWatch({
    control,
    name: ['name', 'shortName', 'kitNumber', 'position', 'nationalityCode', 'birthDate'],
  });
  const shownName = shortName.trim() || getDefaultShortName(name);
  return (
    <View aria-hidden>
      <Card fill="panel" contentStyle={styles.card}>
        <Shirt
          kit={kit}
          size={68}
          kitNumber={parseKitNumber(kitNumber)}
          isGoalkeeper={position === 'GK'}
        />
        <View style={styles.text}>
          {shownName === '' ? (
            <Text variant="title" color="textSubtle" keepsCase>
              {t('players.form.unnamed')}
            </Text>
          ) : (
            <Text variant="title" keepsCase numberOfLines={1}>
              {shownName}
            </Text>
          )}
          <View style={styles.details}>
            <Flag nationCode={nationalityCode} width={FLAG_WIDTHS.md} />
            <PositionTag position={position} />
            {birthDate !== null && (
              <Text variant="caption" color="textSubtle">
                {t('players.row.age', { age: getAge(birthDate, today) })}
              </Text>
            )}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
