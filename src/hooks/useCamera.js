import { useEffect, useEffectEvent, useState } from 'react';
import useServices from './useServices';

/**
 * Asks for the camera on mount, and returns true once it is granted.
 *
 * @param {(problem: 'denied' | 'unavailable') => void} onProblem
 */
export default function useCamera(onProblem) {
  const { permissions } = useServices();
  const [isGranted, setIsGranted] = useState(false);
  const handleStatus = useEffectEvent(status => {
    if (status === 'granted') {
      setIsGranted(true);
    } else {
      onProblem(status === 'unavailable' ? 'unavailable' : 'denied');
    }
  });

  useEffect(() => {
    let isMounted = true;
    permissions
      .requestPermission('camera')
      .catch(() => 'unavailable')
      .then(status => isMounted && handleStatus(status));
    return () => {
      isMounted = false;
    };
  }, [permissions]);

  return isGranted;
}
