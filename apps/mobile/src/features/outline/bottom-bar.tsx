import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { setBottomBarHeight } from '../../ui/toast';
import { KeyboardSpacer } from './keyboard-spacer';

/** Keeps `children` above the keyboard, and toasts above `children`. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => (isFocused ? setBottomBarHeight(height) : undefined), [height, isFocused]);

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        testID="outline.bottom-bar"
      >
        {children}
      </View>
      <KeyboardSpacer />
    </>
  );
}
