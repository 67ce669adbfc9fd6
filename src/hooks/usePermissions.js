import { useCallback, useEffect, useState } from 'react';
import useAction from './useAction';
import useServices from './useServices';

/**
 * Tracks permissions, and rereads them when the user returns to the app.
 * `statuses` is null until the first read.
 *
 * @param {import('../types/ServiceTypes').PermissionName[]} names A constant array.
 */
export default function usePermissions(names) {
  const { permissions, visibility } = useServices();
  const runAction = useAction();
  const [statuses, setStatuses] = useState(null);

  const refreshStatuses = useCallback(async () => {
    const entries = await Promise.all(
      names.map(async name => [name, await permissions.getStatus(name)]),
    );
    setStatuses(Object.fromEntries(entries));
  }, [names, permissions]);

  const requestPermission = useCallback(
    async name => {
      const status = await permissions.requestPermission(name);
      setStatuses(previous => ({ ...previous, [name]: status }));
      return status;
    },
    [permissions],
  );

  useEffect(() => {
    runAction(refreshStatuses);
    return visibility.onChange(isVisible => {
      if (isVisible) {
        runAction(refreshStatuses);
      }
    });
  }, [visibility, refreshStatuses, runAction]);

  return { statuses, requestPermission };
}
