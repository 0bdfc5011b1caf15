import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from '@/screens/Auth/CodeScreen';
import { SignInScreen } from '@/screens/Auth/SignInScreen';
import type { AuthRoutes } from './routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
