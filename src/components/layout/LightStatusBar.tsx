import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';

/** For a screen whose top is dark in both themes. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}
