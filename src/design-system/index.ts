export { Banner } from './components/Banner';
export { AnnouncedBanner } from './components/Banner/AnnouncedBanner';
export { BottomSheet } from './components/BottomSheet';
export { Button } from './components/Button';
export { Card } from './components/Card';
export { Checkbox } from './components/Checkbox';
export { Chip, SelectableChip } from './components/Chip';
export { ColorPicker, type Swatch } from './components/ColorPicker';
export { Dialog } from './components/Dialog';
export { EmptyState } from './components/EmptyState';
export { SearchField } from './components/Field/SearchField';
export { SelectField } from './components/Field/SelectField';
export { TextField } from './components/Field/TextField';
export { FormScrollView } from './components/FormScrollView';
export { Header } from './components/Header';
export { IconButton } from './components/IconButton';
export { ListRow } from './components/ListRow';
export { LoadingState } from './components/LoadingState';
export { OptionTile } from './components/OptionTile';
export { Screen } from './components/Screen';
export { ScrollRow } from './components/ScrollRow';
export { SearchableCodeList } from './components/SearchableCodeList';
export { SearchResultList } from './components/SearchResultList';
export { SectionHeader } from './components/SectionHeader';
export { SegmentedControl } from './components/SegmentedControl';
export { Stepper } from './components/Stepper';
export { Switch } from './components/Switch';
export { TextButton } from './components/TextButton';
export { ModalLayer } from './components/Overlay/ModalLayer';
export { OverlayProvider, useBlockTaps, useShowToast } from './components/Overlay/overlayStore';
export { useErrorToast } from './components/Overlay/useErrorToast';
export { ScreenKeyboardAvoidingView } from './components/Overlay/ScreenKeyboardAvoidingView';
export { TapBlocker } from './components/Overlay/TapBlocker';
export { ToastHost } from './components/Overlay/ToastHost';
export { useIsKeyboardVisible } from './components/Overlay/useIsKeyboardVisible';
export { DirectionView } from './primitives/DirectionView';
export { Divider } from './primitives/Divider';
export { HardShadow } from './primitives/HardShadow';
export { HostComponentsContext, type HostComponents } from './primitives/hostComponents';
export { Icon } from './primitives/Icon';
export type { IconName } from './primitives/iconRegistry';
export { Pressable } from './primitives/Pressable';
export { ProgressBar } from './primitives/ProgressBar';
export { Text } from './primitives/Text';
export { useContentColumn } from './primitives/useContentColumn';
export { useSvgId } from './primitives/useSvgId';
export { ThemeProvider, useTheme } from './themes/ThemeProvider';
export { ARTWORK_COLORS, INK, LIGHT_COLORS, PAPER, type ColorToken } from './tokens/colors';
export {
  FLAG_WIDTHS,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  OPACITIES,
  OUTLINE_WIDTH,
  RADII,
  SHADOW_OFFSET,
  SPACING,
  THIN_OUTLINE_WIDTH,
} from './tokens/dimensions';
export { DURATIONS_MS } from './tokens/motion';
export {
  COMPACT_MAX_TEXT_SCALE,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontRole,
} from './tokens/typography';
