import type { ReactNode } from 'react';
import { createStyles } from '@/theme';
import { Touchable } from '../Touchable';

interface IconOptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A radio button that outlines its `IconTile` when selected. */
export function IconOption({ isSelected, ...props }: IconOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
    />
  );
}

const useStyles = createStyles(({ tones }) => ({
  option: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 17,
    borderColor: 'transparent',
  },
  selected: { borderColor: tones.accent.strong },
}));
