import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '../../components/Flag';
import type { RulePreset } from '../../data/rulePresets';
import {
  EmptyState,
  FLAG_WIDTHS,
  ListRow,
  SearchableCodeList,
  useTheme,
} from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { findMatchingPreset, listPresets } from '../../engine/quota/presets';
import { normalizeSearchText } from '../../engine/search/normalizeSearchText';
import { describeRule, getPresetName } from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { ForeignRule } from '../../types/quota';
import type { SourceTeam } from '../../types/squad';

interface PresetListProps {
  rule: ForeignRule;
  sourceTeam: SourceTeam | null;
  onSelect: (preset: RulePreset) => void;
}

/** Fills a full-height sheet. The search matches a league, its nation, its season or its limits. */
export function PresetList({ rule, sourceTeam, onSelect }: PresetListProps): ReactElement {
  const { t } = useTranslation();
  const { direction, language } = useTheme();
  const { getNationName } = useFormatters();
  const selectedPreset = findMatchingPreset(rule);
  const options = listPresets(sourceTeam, rule.homeNation).map((preset) => ({
    preset,
    title: getPresetName(preset, t, language),
    subtitle: joinDetails([
      getNationName(preset.values.homeNation),
      describeRule(preset.values, t, direction),
    ]),
  }));

  function findPresetIds(searchText: string): string[] {
    const phrase = normalizeSearchText(searchText);
    // The id holds the league's Latin name, which a translated title may lack.
    return options
      .filter(({ preset, title, subtitle }) =>
        normalizeSearchText(`${title} ${subtitle} ${preset.leagueId}`).includes(phrase),
      )
      .map(({ preset }) => preset.id);
  }

  function renderRow(presetId: string): ReactElement | null {
    const option = options.find(({ preset }) => preset.id === presetId);
    return option ? (
      <ListRow
        title={option.title}
        subtitle={option.subtitle}
        leading={<Flag nationCode={option.preset.values.homeNation} width={FLAG_WIDTHS.lg} />}
        isSelected={option.preset === selectedPreset}
        onPress={() => onSelect(option.preset)}
      />
    ) : null;
  }

  return (
    <SearchableCodeList
      searchLabel={t('quota.rule.searchLeagues')}
      findCodes={findPresetIds}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          icon="search"
          title={t('quota.rule.noLeague')}
          message={t('quota.rule.noLeagueMessage')}
        />
      }
    />
  );
}
