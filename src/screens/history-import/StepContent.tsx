import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';

/** A step's scroll view. A tablet centers the step, which is much shorter than its screen. */
export function StepContent({children}: {children: ReactNode}): ReactNode {
  const {isTablet} = useScreenLayout();
  return (
    <ScrollContent contentContainerStyle={isTablet && styles.centered}>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({centered: {justifyContent: 'center'}});
