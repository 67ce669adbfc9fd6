import { useIsFocused, useNavigation } from '@react-navigation/native';
import useAction from './useAction';
import useHardwareBack from './useHardwareBack';
import useRuntime from './useRuntime';

/**
 * Returns the back action of a role's first screen, and binds hardware back to
 * it. With no earlier screen on the stack, it returns to the role choice.
 */
export default function useSetupBack() {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const runAction = useAction();

  function goBack() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (runtime.services.device.platform === 'web') {
      navigation.replace('LinkPaste');
    } else {
      runAction(() => runtime.chooseRole(null));
    }
  }

  useHardwareBack(goBack, useIsFocused());
  return goBack;
}
