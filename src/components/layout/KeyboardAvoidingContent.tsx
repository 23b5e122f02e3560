import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';

/** Shrinks to the space above the keyboard. An edge-to-edge Android window does not resize by itself. */
export function KeyboardAvoidingContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
