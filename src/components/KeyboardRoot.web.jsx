// A browser reports its keyboard through `visualViewport`, without a provider.
export { Fragment as default } from 'react';
