import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { PositionTag } from '../../components/PositionTag';
import {
  Card,
  FLAG_WIDTHS,
  Icon,
  ICON_SIZES,
  Pressable,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { describeNationality } from '../../i18n/describeNationality';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import { CaptainToggle } from './CaptainToggle';
import type { MemberProps } from './sheetProps';
import { ShirtButton } from './ShirtButton';

const MISSING_VALUE = '–';

/** Shirt, nation, club and captain toggle above a table of age, height, value and kit number. */
export function PlayerProfile({ squad, member, controller }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const today = useToday();
  const { id, nationalityCode, position, birthDate, heightCm, marketValue } = member.player;
  const attributes = [
    {
      label: t('editor.member.age'),
      value: birthDate === null ? null : formatters.formatInteger(getAge(birthDate, today)),
    },
    {
      label: t('editor.member.height'),
      value: heightCm === null ? null : formatters.formatHeight(heightCm),
    },
    {
      label: t('editor.member.value'),
      value: marketValue === null ? null : formatters.formatMoney(marketValue),
    },
  ];
  const cellStyle = [styles.cell, { backgroundColor: colors.panel }];

  return (
    <>
      <View style={styles.identity}>
        <ShirtButton squad={squad} member={member} controller={controller} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Flag nationCode={nationalityCode} width={FLAG_WIDTHS.md} />
            <Text variant="bodyBold" style={styles.text}>
              {describeNationality(nationalityCode, t, formatters)}
            </Text>
          </View>
          <View style={styles.line}>
            <PositionTag position={position} />
            <Text color="textSubtle" style={styles.text}>
              {formatters.getClubName(member.player) ?? t(`common.positionName.${position}`)}
            </Text>
          </View>
        </View>
        <CaptainToggle squad={squad} member={member} />
      </View>
      <Card isRaised={false} fill="outlineMuted" contentStyle={styles.table}>
        {attributes.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${value ?? t('editor.member.unknown')}`}
            style={cellStyle}
          >
            <Text variant="numeral">{value ?? MISSING_VALUE}</Text>
            <Text variant="caption" color="textSubtle" align="center">
              {label}
            </Text>
          </View>
        ))}
        <Pressable
          label={`${t('editor.member.kitNumber')}, ${member.kitNumber ?? t('common.none')}`}
          testID="kit-number"
          onPress={() => controller.runAction('kitNumber', id)}
          style={[styles.cell, { backgroundColor: colors.primaryTint }]}
        >
          <View style={styles.kitNumber}>
            <Text variant="numeral">{member.kitNumber ?? MISSING_VALUE}</Text>
            <Icon name="edit" size={ICON_SIZES.xs} color="onPrimaryTint" />
          </View>
          <Text variant="caption" color="textSubtle" align="center">
            {t('editor.member.kitNumber')}
          </Text>
        </Pressable>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flexShrink: 1 },
  table: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.hairline },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    padding: SPACING.tight,
  },
  kitNumber: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
