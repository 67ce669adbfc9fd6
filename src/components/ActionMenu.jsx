// A phone shows every menu as a bottom sheet.
export { default } from './MenuSheet';
