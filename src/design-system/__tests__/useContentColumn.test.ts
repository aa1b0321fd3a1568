import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentColumn } from '..';

it.each([
  { windowWidth: 390, left: 0, right: 0, expectedColumn: { width: 390, margin: 0 } },
  { windowWidth: 1280, left: 0, right: 48, expectedColumn: { width: 600, margin: 340 } },
  { windowWidth: 640, left: 0, right: 48, expectedColumn: { width: 544, margin: 48 } },
  { windowWidth: 640, left: 32, right: 0, expectedColumn: { width: 576, margin: 32 } },
])(
  'fits a window of $windowWidth with insets of $left and $right',
  ({ windowWidth, left, right, expectedColumn }) => {
    Dimensions.set({ window: { width: windowWidth, height: 800, scale: 2, fontScale: 1 } });
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, bottom: 0, left, right });

    expect(renderHook(useContentColumn).result.current).toEqual(expectedColumn);
  },
);
