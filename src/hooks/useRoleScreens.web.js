import { useEffect, useState } from 'react';

const NO_SCREENS = { screens: {} };

const LOADERS_BY_STAGE = {
  link_active: () => import('../screens/messagingScreens'),
  sharer: () => import('../screens/sharerScreens'),
};

/**
 * Loads the screens of `stage` on demand, which keeps them out of the first
 * bundle, and returns null meanwhile. `React.lazy` would hold its fallback for
 * 300 ms on every start, even with a cached chunk.
 */
export default function useRoleScreens(stage) {
  const loadChunk = LOADERS_BY_STAGE[stage];
  const [chunksByStage, setChunksByStage] = useState({});
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    loadChunk?.().then(
      chunk => setChunksByStage(chunks => ({ ...chunks, [stage]: chunk })),
      setLoadError,
    );
  }, [stage, loadChunk]);

  if (loadError) {
    throw loadError;
  }
  return loadChunk ? (chunksByStage[stage] ?? null) : NO_SCREENS;
}
