import { useMemo, type ReactElement } from 'react';

import { ComparisonImage } from '../../components/ComparisonImage';
import { ForeignImage } from '../../components/ForeignImage';
import type { ImageProps } from '../../components/ImageParts/imageProps';
import { SquadImage } from '../../components/SquadImage';
import { createImageTheme, getThemeSource } from '../../engine/image/imageTheme';
import { useServices } from '../../store/StoreProvider';
import type { ImageKind, ImagePrefs } from '../../types/image';
import type { Squad } from '../../types/squad';
import { useBadgePhotoUri } from '../shared/useBadgePhotoUri';
import { useToday } from '../shared/useToday';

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
