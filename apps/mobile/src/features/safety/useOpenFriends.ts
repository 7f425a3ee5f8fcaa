import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the Friends list, where retrieve members are chosen. */
export function useOpenFriends(): () => void {
  const { navigate } = useNavigation();
  return () =>
    navigate('Tabs', { screen: 'Pilots', params: { section: 'friends' } }, { pop: true });
}
