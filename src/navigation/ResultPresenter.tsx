import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUnseenResults } from '@/hooks/trading/useUnseenResults';

// On other screens the user is ordering, typing or reading, so new results wait.
const INTERRUPTIBLE_ROUTES = ['Trade', 'Timeline', 'News', 'School', 'MyPage'];

/** Opens the results that the user has not seen. */
export function ResultPresenter({ routeName }: { routeName: string }) {
  const navigation = useNavigation();
  const { results, isFetchedAfterMount } = useUnseenResults();
  // The persisted list may hold results that were since seen on another phone.
  const shouldOpen =
    isFetchedAfterMount && results.length > 0 && INTERRUPTIBLE_ROUTES.includes(routeName);

  useEffect(() => {
    if (shouldOpen) navigation.navigate('UnseenResults');
  }, [navigation, shouldOpen]);

  return null;
}
