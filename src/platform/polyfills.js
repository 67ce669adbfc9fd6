// Hermes lacks `crypto.getRandomValues` and `Intl.PluralRules`. A phone's entry
// file imports this first.
import 'react-native-get-random-values';
// FormatJS advises the forced polyfill for React Native, as its detection is slow.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/ur.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
