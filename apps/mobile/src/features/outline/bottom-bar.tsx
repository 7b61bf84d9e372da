import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomBarHeight } from '../../navigation/use-bottom-bar-height';
import { KeyboardSpacer } from './keyboard-spacer';

/** Keeps `children` above the keyboard, and toasts above `children`. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const [height, setHeight] = useState(0);
  useBottomBarHeight(height);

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
