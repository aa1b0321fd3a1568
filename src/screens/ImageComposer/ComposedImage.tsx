import { useMemo, type ReactElement } from 'react';

import { ComparisonImage } from '../../components/images/ComparisonImage';
import { ForeignImage } from '../../components/images/ForeignImage';
import type { ImageProps } from '../../components/images/parts/imageProps';
import { SquadImage } from '../../components/images/SquadImage';
import { createImageTheme, getThemeSource } from '../../graphics/image/imageTheme';
import { useServices } from '../../store/StoreProvider';
import type { ImageKind, ImagePrefs } from '../../types/image';
import type { Squad } from '../../types/squad';
import { useBadgePhotoUri } from '../../store/useBadgePhotoUri';
import { useToday } from '../../store/useToday';

interface ComposedImageProps {
  kind: ImageKind;
  squad: Squad;
  baseSquad: Squad;
  prefs: ImagePrefs;
  texts: { title: string; subtitle: string };
  onPhotoSettled: () => void;
}

export function ComposedImage({
  kind,
  squad,
  baseSquad,
  prefs,
  texts,
  onPhotoSettled,
}: ComposedImageProps): ReactElement {
  const { GradientBackground } = useServices();
  const { showAges, showPositions, showFlags, showSubs, themeId } = prefs;
  const imageProps: ImageProps = {
    squad,
    today: useToday(),
    options: useMemo(
      () => ({ showAges, showPositions, showFlags, showSubs }),
      [showAges, showPositions, showFlags, showSubs],
    ),
    theme: useMemo(
      () => createImageTheme(getThemeSource(themeId, squad.badge)),
      [themeId, squad.badge],
    ),
    frame: {
      title: prefs.showTitle ? texts.title : '',
      subtitle: prefs.showSubtitle ? texts.subtitle : '',
      photoUri: useBadgePhotoUri(squad.badge),
      onPhotoSettled,
      GradientBackground,
    },
  };
  switch (kind) {
    case 'squad':
      return <SquadImage {...imageProps} />;
    case 'foreign':
      return <ForeignImage {...imageProps} />;
    case 'comparison':
      return <ComparisonImage {...imageProps} baseSquad={baseSquad} />;
  }
}
