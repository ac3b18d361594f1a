import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Trade tab, from My Page or from a pushed profile. */
export function useOpenTradeTab(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Trade' }, { pop: true });
}
