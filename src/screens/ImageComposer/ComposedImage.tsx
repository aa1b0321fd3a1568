import { useMemo, type ReactElement } from 'react';

import { SquadImage } from '../../components/images/SquadImage';
import { createImageTheme, getThemeSource } from '../../graphics/image/imageTheme';
import { useServices } from '../../store/StoreProvider';
import type { ImageKind, ImagePrefs, ImageTexts } from '../../types/image';
import type { Squad } from '../../types/squad';
import { useBadgePhotoUri } from '../../store/useBadgePhotoUri';
import { useToday } from '../../store/useToday';

interface ComposedImageProps {
  kind: ImageKind;
  squad: Squad;
  baseSquad: Squad;
  prefs: ImagePrefs;
  texts: ImageTexts;
  onPhotoSettled?: () => void;
}

export function ComposedImage({ prefs, texts, ...imageProps }: ComposedImageProps): ReactElement {
  const { GradientBackground } = useServices();
  const { badge } = imageProps.squad;
  const { showAges, showPositions, showFlags, showSubs, showFees, themeId } = prefs;
  const today = useToday();
  const photoUri = useBadgePhotoUri(badge);
  const options = useMemo(
    () => ({ showAges, showPositions, showFlags, showSubs, showFees }),
    [showAges, showPositions, showFlags, showSubs, showFees],
  );
  const theme = useMemo(() => createImageTheme(getThemeSource(themeId, badge)), [themeId, badge]);
  return (
    <SquadImage
      {...imageProps}
      format={prefs.format}
      texts={{
        title: prefs.showTitle ? texts.title : '',
        subtitle: prefs.showSubtitle ? texts.subtitle : '',
      }}
      options={options}
      theme={theme}
      today={today}
      photoUri={photoUri}
      GradientBackground={GradientBackground}
    />
  );
}
