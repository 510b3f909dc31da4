export { AppText, Caption } from './AppText.tsx';
export { Banner } from './Banner.tsx';
export { Button } from './Button.tsx';
export { Card, CardHeader } from './Card.tsx';
export { ChipGroup, MultiChipGroup, toChipOptions, type ChipGroupProps } from './ChipGroup.tsx';
export { DividedList, Divider } from './Divider.tsx';
export { EmptyState } from './EmptyState.tsx';
export { Field, useInputBoxStyle, type FieldProps } from './Field.tsx';
export { Column, Row } from './Flex.tsx';
export { GradientScreen } from './GradientScreen.tsx';
export { IconButton } from './IconButton.tsx';
export { IconTile } from './IconTile.tsx';
export { ListRow } from './ListRow.tsx';
export { ProgressBar } from './ProgressBar.tsx';
export { Screen, type ScreenProps } from './Screen.tsx';
export { Sheet } from './Sheet.tsx';
export { Statistic } from './Statistic.tsx';
export { SwitchRow } from './SwitchRow.tsx';
export {
  TextField,
  TextInputContext,
  type TextFieldProps,
  type TextInputComponent,
} from './TextField.tsx';
export * from './tokens.ts';
export { Touchable } from './Touchable.tsx';
export { useAnnouncement } from './useAnnouncement.ts';
export { useAppFonts } from './useAppFonts.ts';
export { useColors } from './useColors.ts';
export { VirtualList } from './VirtualList.tsx';
