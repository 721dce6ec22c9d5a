import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import AppProviders from '../components/app/AppProviders';
import SessionProvider from '../components/app/SessionProvider';
import { preparePhone, type Phone, type PhoneOptions } from './preparePhone';

const Stack = createStackNavigator();

/** Renders `element` as the only screen of a signed-in app. */
export async function renderScreen(element: ReactElement, options?: PhoneOptions): Promise<Phone> {
  const phone = await preparePhone(options);
  render(
    <AppProviders services={phone.services}>
      <SessionProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SessionProvider>
    </AppProviders>,
  );
  // Lets the query cache finish restoring.
  await act(async () => undefined);
  return phone;
}
