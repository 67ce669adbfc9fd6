import { AppState } from 'react-native';
import { createVisibilityService } from '../../src/platform/visibility';

/** Returns the values that `onChange` reports for a sequence of app states. */
function listChanges(initialState, ...appStates) {
  const changes = [];
  AppState.currentState = initialState;
  createVisibilityService().onChange(isVisible => changes.push(isVisible));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(appState => handleChange(appState));
  return changes;
}

test('is not visible in a process that started in the background', () => {
  AppState.currentState = 'background';

  expect(createVisibilityService().isVisible()).toBe(false);
});

test('reports leaving and returning once each', () => {
  expect(listChanges('active', 'inactive', 'background', 'active')).toEqual([
    false,
    true,
  ]);
});

test('stays visible under a system prompt', () => {
  expect(listChanges('active', 'inactive', 'active')).toEqual([]);
});
