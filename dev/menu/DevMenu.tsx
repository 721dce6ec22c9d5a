import Constants from 'expo-constants';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { DevEnvironment } from '../DevEnvironment';
import MailSection from './MailSection';
import { MenuButton } from './menuControls';
import PushSection from './PushSection';
import SignInSection from './SignInSection';

type Props = { environment: DevEnvironment };

export default function DevMenu({ environment }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  const { FakeDeviceControls } = environment;

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        hitSlop={{ bottom: 12 }}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
      {isOpen && (
        <Modal onRequestClose={closeMenu}>
          <ScrollView
            style={styles.menu}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            // The menu is in English. `dir` is a react-native-web prop.
            {...{ dir: 'ltr' }}
          >
            <MenuButton label="Close dev menu" onPress={closeMenu} />
            <SignInSection environment={environment} />
            {FakeDeviceControls && <FakeDeviceControls onClose={closeMenu} />}
            <PushSection onClose={closeMenu} />
            <MailSection />
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: Constants.statusBarHeight,
    alignSelf: 'center',
    paddingHorizontal: 8,
  },
  grip: {
    width: 48,
    height: 10,
    borderBottomStartRadius: 8,
    borderBottomEndRadius: 8,
    backgroundColor: '#C026D3',
  },
  menu: { backgroundColor: '#18181B' },
  content: { gap: 20, padding: 16, paddingTop: Constants.statusBarHeight + 16, paddingBottom: 48 },
});
