import { useKeyboardState } from '@/components/ui/keyboard';

export const useKeyboardVisible = () => useKeyboardState(({ isVisible }) => isVisible);
