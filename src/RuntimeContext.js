import { createContext } from 'react';

/** @type {import('react').Context<import('./types/RuntimeTypes').Runtime>} */
const RuntimeContext = createContext(null);

export default RuntimeContext;
