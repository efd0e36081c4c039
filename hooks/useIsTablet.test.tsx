import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsTablet } from './useIsTablet';

test.each([
  ['a phone in portrait', 390, 844, false],
  ['a phone in landscape', 932, 430, false],
  ['a tablet in portrait', 768, 1024, true],
  ['a small tablet in landscape', 960, 600, true],
  ['half of a split screen', 507, 768, false],
])('%s (%d x %d) has two panes: %s', (_device, width, height, expected) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  expect(renderHook(useIsTablet).result.current).toBe(expected);
});
