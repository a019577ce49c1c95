import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

import { selectGroup } from '@/stores/session';

/** Returns a function that selects a group and opens its Home tab, with no screen to go back to. */
export function useOpenGroup() {
  const rootNavigation = useNavigation('/');

  return (groupId: string) => {
    selectGroup(groupId);
    rootNavigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 0, routes: [{ name: '(group)' }] }),
    );
  };
}
