export { goBack } from './goBack.ts';
export { LightStatusBar } from './LightStatusBar.tsx';
export { MenuButton } from './MenuButton.tsx';
export { SheetScreen } from './SheetScreen.tsx';
export { StackScreen } from './StackScreen.tsx';
export { TabScreen } from './TabScreen.tsx';
export { useDiscardGuard } from './useDiscardGuard.ts';
