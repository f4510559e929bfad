import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { BrandMark, Button, Card, Notice, Screen, Stack, Text } from '@/components/ui';
import { useSignOut } from '../sign-in/useSignOut';
import { ProveIdentity } from './ProveIdentity';

/** Lies over open dialogs too. iOS cannot present one modal over another from outside it. */
function Cover({ children }: { children: ReactNode }): ReactElement {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal aria-label="Locked" statusBarTranslucent navigationBarTranslucent onRequestClose={() => {}}>
      {children}
    </Modal>
  );
}

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { warning, signOut } = useSignOut();
  const [warned, setWarned] = useState(false);
  return (
    <Cover>
      <Screen centred width="form">
        <Stack align="center" style={{ marginBottom: 12 }}>
          <BrandMark size={72} />
          <Text variant="title" level={1} align="center">
            Dermomap is locked
          </Text>
        </Stack>
        <Card>
          <ProveIdentity label="Unlock" onProved={onUnlock} />
        </Card>
        {warned && <Notice tone="waiting" message={warning} />}
        <Button
          variant={warned ? 'danger' : 'quiet'}
          label={warned ? 'Sign out anyway' : 'Sign out'}
          onPress={() => (warning && !warned ? setWarned(true) : void signOut())}
        />
      </Screen>
    </Cover>
  );
}
