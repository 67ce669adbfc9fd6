// A native stack keeps the size of a covered screen, so its lists can stay active.
export { Fragment as default } from 'react';
