// Gives tests the globals of a phone, so that code relying on Node's or a browser's fails here too.

const MISSING_FEATURES = [
  [globalThis, ['structuredClone', 'crypto']],
  [
    Intl,
    [
      'PluralRules',
      'RelativeTimeFormat',
      'ListFormat',
      'DisplayNames',
      'Segmenter',
      'Locale',
    ],
  ],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of MISSING_FEATURES) {
  for (const name of names) {
    delete owner[name];
  }
}

// React Native's partial implementations, as installed by Libraries/Core/setUpXHR.js.
const {
  AbortController,
  AbortSignal,
} = require('abort-controller/dist/abort-controller');
const { URL, URLSearchParams } = require('react-native/Libraries/Blob/URL');
const FormData = require('react-native/Libraries/Network/FormData').default;

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  FormData,
  URL,
  URLSearchParams,
});
