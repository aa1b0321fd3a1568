import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '.';

/** A banner that screen readers announce when it appears, since iOS has no live regions. */
export function AnnouncedBanner(props: ComponentProps<typeof Banner>): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.title);
  }, [props.title]);

  return <Banner {...props} />;
}
