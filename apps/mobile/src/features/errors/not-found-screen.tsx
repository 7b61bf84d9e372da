import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <MessageScreen
      icon={Unlink}
      title="That link leads nowhere"
      message="It may be incomplete, or need a newer version of the app."
      testID="not-found"
    >
      <Button
        label="Go to my lists"
        onPress={() => router.dismissTo('/')}
        testID="not-found.home"
      />
    </MessageScreen>
  );
}
