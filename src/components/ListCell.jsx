// A phone's screen reader and keyboard follow the position of a row on screen.
export { View as default } from 'react-native';
