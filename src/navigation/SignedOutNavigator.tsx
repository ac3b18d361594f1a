import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { LegalScreen } from '@/screens/Legal/LegalScreen';
import { LoginCodeScreen } from '@/screens/LoginCode/LoginCodeScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { createSessionQueryClient } from '@/services/queryCache';

import { NAVIGATION_THEME, SCREEN_OPTIONS, Stack } from './Stack';

export function SignedOutNavigator() {
  const [queryClient] = useState(createSessionQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={NAVIGATION_THEME}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="LoginCode" component={LoginCodeScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
