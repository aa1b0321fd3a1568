import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SegmentedControl } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { listUnlistedMembers } from '../../engine/import/applyTeamList';
import { getMemberCount } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import { useSquad } from '../../store/useSquad';
import type { ListReview } from './useListReview';

interface ModeControlProps {
  squadId: string;
  review: ListReview;
}

/** Renders nothing for an empty squad, for which both modes are the same. */
export function ModeControl({ squadId, review }: ModeControlProps): ReactElement | null {
  const { t } = useTranslation();
  const { getShortName } = useFormatters();
  const squad = useSquad(squadId);
  if (getMemberCount(squad) === 0) {
    return null;
  }
  const { rows, options, changeOptions } = review;
  const unlistedMemberNames = listUnlistedMembers(
    squad,
    rows.flatMap(({ outcome }) => (outcome.kind === 'found' ? outcome.player : [])),
  ).map(({ player }) => getShortName(player));

  return (
    <>
      <SegmentedControl
        label={t('paste.review.mode')}
        options={[
          { value: 'add', label: t('paste.review.add') },
          { value: 'replace', label: t('paste.review.replace') },
        ]}
        value={options.mode}
        onChange={(mode) => changeOptions({ mode })}
      />
      {options.mode === 'replace' &&
        (unlistedMemberNames.length === 0 ? (
          <Banner tone="info" title={t('paste.review.nobodyLeaves')} />
        ) : (
          <Banner
            tone="notice"
            icon="removePlayer"
            title={t('paste.review.leaving', { count: unlistedMemberNames.length })}
            message={joinDetails(unlistedMemberNames)}
          />
        ))}
    </>
  );
}
