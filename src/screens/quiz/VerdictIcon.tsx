import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {CloseCircleIcon} from '@solar-icons/react-native/bold/close-circle';
import type {ReactNode} from 'react';
import {useColors} from '@/styles/theme';

export function VerdictIcon({
  isCorrect,
  size,
}: {
  isCorrect: boolean;
  size: number;
}): ReactNode {
  const colors = useColors();
  return isCorrect ? (
    <CheckCircleIcon size={size} color={colors.success} />
  ) : (
    <CloseCircleIcon size={size} color={colors.error} />
  );
}
