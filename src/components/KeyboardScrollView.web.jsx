// A browser scrolls the focused field clear of the keyboard by itself.
export { ScrollView as default } from 'react-native';
