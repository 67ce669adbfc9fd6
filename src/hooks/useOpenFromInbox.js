import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';

/** Reuses an equal route of `state`, so that its screen stays mounted. */
function getRoute(state, name, params) {
  const equalRoute = state.routes.find(
    route => route.name === name && shallow(route.params, params),
  );
  return equalRoute ?? { name, params };
}

/**
 * Returns a function that puts a screen directly above the Inbox, replacing
 * whatever the second pane shows. Going back then always leads to the Inbox.
 *
 * @returns {(name: string, params?: object) => void}
 */
export default function useOpenFromInbox() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) =>
      navigation.dispatch(state => {
        const routes = [getRoute(state, 'Inbox')];
        if (name !== 'Inbox') {
          routes.push(getRoute(state, name, params));
        }
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      }),
    [navigation],
  );
}
