import { AppState } from 'react-native';

/** iOS reports `inactive` while a system prompt, such as Face ID, covers the app. */
const VISIBLE_STATES = ['active', 'inactive'];

const isVisible = () => VISIBLE_STATES.includes(AppState.currentState);

function onChange(listener) {
  let wasVisible = isVisible();
  const subscription = AppState.addEventListener('change', appState => {
    const isNowVisible = VISIBLE_STATES.includes(appState);
    if (isNowVisible !== wasVisible) {
      wasVisible = isNowVisible;
      listener(isNowVisible);
    }
  });
  return () => subscription.remove();
}

/** @returns {import('../types/ServiceTypes').VisibilityService} */
export function createVisibilityService() {
  return { isVisible, onChange };
}
